import { resolve } from 'node:path';
import { readPorts } from '../nodeEnvironment';
import { LOOPBACK_HOST } from '../ports';
import { waitForPort } from './prerequisites';
import type { ProcessOptions, Supervisor } from './Supervisor';

export const WEB_APPS = ['preview', 'backoffice'] as const;
type WebApp = (typeof WEB_APPS)[number];

export function startDevServer(
  supervisor: Supervisor,
  app: WebApp,
): Promise<void> {
  return startVite(supervisor, app, ['dev']);
}

/** A built app loads in one request, where the dev server sends each module separately. */
export async function startBuiltServer(
  supervisor: Supervisor,
  app: WebApp,
): Promise<void> {
  const outputArgument = `--outDir=${resolve('build/web', app)}`;
  await supervisor.runTask(
    getViteOptions(app, ['build', outputArgument, '--emptyOutDir']),
  );
  await startVite(supervisor, app, ['preview', outputArgument]);
}

export function startMetro(supervisor: Supervisor): Promise<void> {
  const port = readPorts().metro;
  supervisor.startServer({
    name: 'metro',
    command: 'react-native',
    args: [
      'start',
      `--host=${LOOPBACK_HOST}`,
      `--port=${port}`,
      '--no-interactive',
    ],
  });
  return waitForPort(port);
}

function startVite(
  supervisor: Supervisor,
  app: WebApp,
  args: string[],
): Promise<void> {
  const port = readPorts()[app];
  supervisor.startServer(
    getViteOptions(app, [
      ...args,
      `--host=${LOOPBACK_HOST}`,
      `--port=${port}`,
      '--strictPort',
    ]),
  );
  return waitForPort(port);
}

function getViteOptions(app: WebApp, args: string[]): ProcessOptions {
  return {
    name: app,
    command: 'vite',
    args: [...args, `--config=dev/${app}/vite.config.mts`, '--logLevel=error'],
  };
}

import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join, resolve } from 'node:path';
import productionConfig from '../../firebase.json';
import { getEmulatorVariables, readPorts } from '../nodeEnvironment';
import { LOOPBACK_HOST } from '../ports';

/** The CLI takes ports only from firebase.json, so each port block gets a generated one. */
export function writeEmulatorConfig(runDirectory: string): void {
  const ports = readPorts();
  const host = LOOPBACK_HOST;
  writeJson(join(runDirectory, 'firebase.json'), {
    firestore: { rules: resolve(productionConfig.firestore.rules) },
    functions: { source: 'functions' },
    emulators: {
      auth: { host, port: ports.auth },
      firestore: {
        host,
        port: ports.firestore,
        websocketPort: ports.firestoreWebsocket,
      },
      functions: { host, port: ports.functions },
      hub: { host, port: ports.hub },
      logging: { host, port: ports.logging },
      eventarc: { host, port: ports.eventarc },
      tasks: { host, port: ports.tasks },
      ui: { enabled: false },
      singleProjectMode: false,
    },
  });
}

/** Returns an environment in which the CLI has no login and makes no request off loopback. */
export function prepareCliEnvironment(
  runDirectory: string,
): Record<string, string> {
  // A recent `fetched` time makes the CLI skip its message-of-the-day request.
  writeJson(join(runDirectory, 'configstore', 'firebase-tools.json'), {
    motd: { fetched: Date.now() },
  });
  return {
    ...getEmulatorVariables(),
    XDG_CONFIG_HOME: runDirectory,
    NO_UPDATE_NOTIFIER: '1',
    npm_config_offline: 'true',
    // In seconds. The default of 10 is too short on a loaded machine.
    FUNCTIONS_DISCOVERY_TIMEOUT: '60',
    // One process per function; the default adds one per concurrent request.
    // --inspect-functions uses a single process, but misroutes requests under load.
    FUNCTIONS_EMULATOR_PARALLEL: '1',
  };
}

function writeJson(path: string, value: object): void {
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, JSON.stringify(value, null, 2));
}

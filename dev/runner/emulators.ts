import { join, resolve } from 'node:path';
import { context as createBuildContext } from 'esbuild';
import {
  getFunctionsBuildOptions,
  writeFunctionsManifest,
} from '../../scripts/bundle/functionsPackage';
import { EMULATOR_PROJECT_ID } from '../emulatorProject';
import { readPortOffset } from '../nodeEnvironment';
import { prepareCliEnvironment, writeEmulatorConfig } from './emulatorConfig';
import { classifyEmulatorLine } from './emulatorOutput';
import { killFirestoreOnExit } from './firestoreProcess';
import { assertPortsFree, findExecutable } from './prerequisites';
import { printLine, type Supervisor } from './Supervisor';

export async function checkEmulatorPrerequisites(): Promise<void> {
  findExecutable('firebase');
  findExecutable('java');
  await assertPortsFree([
    'auth',
    'firestore',
    'firestoreWebsocket',
    'functions',
    'hub',
    'logging',
    'eventarc',
    'tasks',
  ]);
}

/** Resolves once the emulators are running and seeded. */
export async function startEmulators(
  supervisor: Supervisor,
  { watchFunctions }: { watchFunctions: boolean },
): Promise<void> {
  const runDirectory = resolve('build/emulators', String(readPortOffset()));
  writeEmulatorConfig(runDirectory);
  await bundleFunctions(join(runDirectory, 'functions'), watchFunctions);
  await startFirebaseCli(supervisor, runDirectory);
  await killFirestoreOnExit();
  await supervisor.runTask({
    name: 'seed',
    command: 'tsx',
    args: ['dev/seed/runSeeds.ts'],
  });
}

async function bundleFunctions(
  outputDirectory: string,
  shouldWatch: boolean,
): Promise<void> {
  writeFunctionsManifest(outputDirectory);
  const buildContext = await createBuildContext(
    getFunctionsBuildOptions('dev/functions/index.ts', outputDirectory),
  );
  await buildContext.rebuild();
  await (shouldWatch ? buildContext.watch() : buildContext.dispose());
}

function startFirebaseCli(
  supervisor: Supervisor,
  runDirectory: string,
): Promise<void> {
  return new Promise((resolveStart, rejectStart) => {
    let hasLoadedFunctions = false;

    function handleLine(line: string): void {
      const kind = classifyEmulatorLine(line);
      if (kind === 'message') {
        printLine('emulators', line);
      } else if (kind === 'functionsLoaded') {
        hasLoadedFunctions = true;
      } else if (kind === 'ready' && hasLoadedFunctions) {
        resolveStart();
      } else if (kind === 'ready') {
        rejectStart(new Error('dev/functions/index.ts failed to load.'));
      }
    }

    supervisor.startServer({
      name: 'emulators',
      command: 'firebase',
      args: [
        'emulators:start',
        '--only=auth,firestore,functions',
        `--project=${EMULATOR_PROJECT_ID}`,
      ],
      cwd: runDirectory,
      env: prepareCliEnvironment(runDirectory),
      onLine: handleLine,
    });
  });
}

import { execFileSync } from 'node:child_process';
import { copyFileSync, readdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { buildSync } from 'esbuild';
import { assertNoDevSources } from './devSources';
import {
  getFunctionsBuildOptions,
  writeFunctionsManifest,
} from './functionsPackage';

// The hermes-compiler package declares no bin; Gradle and Xcode use these paths too.
const HERMESC_PATH = join(
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

export function bundleApp(
  platform: 'ios' | 'android',
  outputDirectory: string,
): void {
  const bundlePath = join(outputDirectory, 'main.jsbundle');
  const sourceMapPath = `${bundlePath}.map`;
  runCommand('react-native', [
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    // As in the native builds: hermesc makes minification redundant.
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${outputDirectory}`,
  ]);
  assertNoDevSources(sourceMapPath);
  runCommand(HERMESC_PATH, [
    '-emit-binary',
    '-O',
    '-w',
    `-out=${join(outputDirectory, 'main.hbc')}`,
    bundlePath,
  ]);
}

export function bundleFunctions(outputDirectory: string): void {
  writeFunctionsManifest(outputDirectory);
  buildSync(
    getFunctionsBuildOptions('functions/src/index.ts', outputDirectory),
  );
  assertNoDevSources(join(outputDirectory, 'index.js.map'));
  // `firebase deploy` reads parameter values from .env files beside the bundle.
  const parameterFileNames = readdirSync('functions').filter(fileName =>
    fileName.startsWith('.env'),
  );
  for (const fileName of parameterFileNames) {
    copyFileSync(join('functions', fileName), join(outputDirectory, fileName));
  }
}

export function bundleBackoffice(outputDirectory: string): void {
  runCommand('vite', [
    'build',
    '--config=backoffice/vite.config.mts',
    `--outDir=${outputDirectory}`,
    '--sourcemap=hidden',
    '--logLevel=error',
  ]);
  const assetDirectory = join(outputDirectory, 'assets');
  const sourceMapPaths = readdirSync(assetDirectory)
    .filter(fileName => fileName.endsWith('.map'))
    .map(fileName => join(assetDirectory, fileName));
  for (const sourceMapPath of sourceMapPaths) {
    assertNoDevSources(sourceMapPath);
    // The web server publishes the whole directory.
    rmSync(sourceMapPath);
  }
}

function runCommand(command: string, args: string[]): void {
  execFileSync(command, args, { stdio: 'inherit' });
}

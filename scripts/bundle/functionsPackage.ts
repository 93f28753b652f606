import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { BuildOptions } from 'esbuild';
import functionsManifest from '../../functions/package.json';

// The Functions runtime loads these itself, so they cannot be bundled.
const EXTERNAL_DEPENDENCIES = {
  'firebase-admin': functionsManifest.dependencies['firebase-admin'],
  'firebase-functions': functionsManifest.dependencies['firebase-functions'],
};

/** Bundles everything else, because `firebase deploy` cannot install a workspace package. */
export function getFunctionsBuildOptions(
  entryPath: string,
  outputDirectory: string,
): BuildOptions {
  return {
    entryPoints: [entryPath],
    outfile: join(outputDirectory, 'index.js'),
    bundle: true,
    platform: 'node',
    format: 'cjs',
    target: 'node20',
    external: Object.keys(EXTERNAL_DEPENDENCIES),
    sourcemap: true,
    logLevel: 'warning',
  };
}

export function writeFunctionsManifest(outputDirectory: string): void {
  const manifest = {
    private: true,
    main: 'index.js',
    engines: { node: '22' },
    dependencies: EXTERNAL_DEPENDENCIES,
  };
  mkdirSync(outputDirectory, { recursive: true });
  writeFileSync(
    join(outputDirectory, 'package.json'),
    JSON.stringify(manifest, null, 2),
  );
}

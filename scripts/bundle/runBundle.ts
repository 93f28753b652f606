import { mkdirSync, rmSync } from 'node:fs';
import { resolve } from 'node:path';
import { bundleApp, bundleBackoffice, bundleFunctions } from './bundleTargets';

const BUNDLERS = new Map<string, (outputDirectory: string) => void>([
  ['functions', bundleFunctions],
  ['backoffice', bundleBackoffice],
  ['ios', outputDirectory => bundleApp('ios', outputDirectory)],
  ['android', outputDirectory => bundleApp('android', outputDirectory)],
]);

const allTargets = [...BUNDLERS.keys()];
const requestedTargets = process.argv.slice(2);

for (const target of requestedTargets.length > 0
  ? requestedTargets
  : allTargets) {
  const bundleTarget = BUNDLERS.get(target);
  if (bundleTarget === undefined) {
    throw new RangeError(
      `target must be one of ${allTargets.join(', ')}, got "${target}"`,
    );
  }
  const outputDirectory = resolve('build/release', target);
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });
  bundleTarget(outputDirectory);
  console.log(`Built build/release/${target}`);
}

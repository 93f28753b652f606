import { deepStrictEqual } from 'node:assert';
import { execFileSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import * as v from 'valibot';
import { dependencies } from '../package.json';

const PLATFORMS = ['ios', 'android'] as const;
type Platform = (typeof PLATFORMS)[number];

// react-native.config.js gives the reasons.
const EXPECTED_UNLINKED_PACKAGES: Record<Platform, string[]> = {
  ios: ['react-native-vision-camera-barcode-scanner'],
  android: ['@sbaiahmed1/react-native-blur'],
};

const cliConfigSchema = v.object({
  dependencies: v.record(
    v.string(),
    v.object({ platforms: v.record(v.string(), v.unknown()) }),
  ),
});

function hasNativeCode(packageName: string, platform: Platform): boolean {
  return readdirSync(join('node_modules', packageName)).some(fileName =>
    platform === 'ios' ? fileName.endsWith('.podspec') : fileName === 'android',
  );
}

const cliConfig = v.parse(
  cliConfigSchema,
  JSON.parse(execFileSync('react-native', ['config'], { encoding: 'utf8' })),
);

for (const platform of PLATFORMS) {
  const nativePackages = Object.keys(dependencies).filter(
    name => name !== 'react-native' && hasNativeCode(name, platform),
  );
  const unlinkedPackages = nativePackages.filter(
    name => !cliConfig.dependencies[name]?.platforms[platform],
  );
  deepStrictEqual(unlinkedPackages, EXPECTED_UNLINKED_PACKAGES[platform]);
  const linkedCount = nativePackages.length - unlinkedPackages.length;
  console.log(`${platform}: ${linkedCount} native packages are autolinked`);
}

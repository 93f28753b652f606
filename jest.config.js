// Set before the workers start: a test's sandbox cannot change the time zone.
process.env.TZ = 'Europe/London';

const SUPPORT_DIRECTORY = '<rootDir>/tests/support/jest';
const ESBUILD_TRANSFORMER = `${SUPPORT_DIRECTORY}/esbuildTransformer.js`;
const EMULATOR_SETUP = `${SUPPORT_DIRECTORY}/setUpEmulatorVariables.ts`;

const ESM_ONLY_PACKAGES = ['d3-[^/]+', 'internmap'];
const REACT_NATIVE_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  '@notifee',
  '@sbaiahmed1',
];
const TRANSFORMED_PACKAGES = [...ESM_ONLY_PACKAGES, ...REACT_NATIVE_PACKAGES];

const baseProject = {
  // Node's export conditions select Firebase's Node builds, which reach the emulators.
  testEnvironment: 'node',
  setupFiles: [EMULATOR_SETUP],
  transformIgnorePatterns: [
    `node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`,
  ],
};

const nodeProject = {
  ...baseProject,
  transform: { '\\.(m?js|tsx?)$': ESBUILD_TRANSFORMER },
};

const reactNativeProject = {
  ...baseProject,
  preset: '@react-native/jest-preset',
  resolver: `${SUPPORT_DIRECTORY}/reactNativeResolver.js`,
  transform: {
    '\\.mjs$': ESBUILD_TRANSFORMER,
    '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  setupFilesAfterEnv: [
    `${SUPPORT_DIRECTORY}/setUpNativeLibraries.js`,
    `${SUPPORT_DIRECTORY}/setUpFontScale.js`,
  ],
};

function matchTestsIn(...directories) {
  return directories.map(
    directory => `<rootDir>/${directory}/**/*.test.{ts,tsx}`,
  );
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...nodeProject,
      displayName: 'node-unit',
      testMatch: matchTestsIn(
        'packages',
        'functions',
        'scripts',
        'backoffice',
        'dev',
      ),
    },
    {
      ...reactNativeProject,
      displayName: 'app-unit',
      testMatch: matchTestsIn('src'),
    },
    {
      ...nodeProject,
      displayName: 'node-emulators',
      testMatch: matchTestsIn('tests/rules', 'tests/integration'),
    },
    {
      ...reactNativeProject,
      displayName: 'app-emulators',
      testMatch: matchTestsIn('tests/screens', 'tests/acceptance'),
    },
  ],
};

const path = require('node:path');
const { getAndroidPreset, getIOSPreset } = require('jest-expo/config');

const rootDir = path.join(__dirname, '../..');
const expoBabel = require.resolve('babel-preset-expo', { paths: [`${rootDir}/apps/mobile`] });
const SCRIPTS = '\\.[jt]sx?$';

/** These are written in Flow, or read the platform at compile time. SWC is far quicker for the rest. */
const NEED_BABEL = 'react-native/|@react-native/|@?expo|jest-expo';
/** Node runs whatever syntax Hermes does, and Reanimated is mocked. */
const BABEL_OPTIONS = {
  unstable_transformProfile: 'hermes-stable',
  worklets: false,
  reanimated: false,
};
/** These publish JSX, TypeScript or ES modules. */
const UNCOMPILED =
  '@?react-native-|@react-navigation/|standard-navigation|@shopify/|@flyerhq/|victory-|d3-|internmap|color';

function swc(parser, importSource = 'react') {
  const transform = { react: { runtime: 'automatic', importSource } };
  return ['@swc/jest', { swcrc: false, jsc: { parser, transform, target: 'es2022' } }];
}

function project({ watchPlugins, ...preset }, leftToTheOther) {
  const { [SCRIPTS]: babel, ...assetTransforms } = preset.transform;
  const presets = [[expoBabel, BABEL_OPTIONS]];
  return {
    ...preset,
    rootDir,
    roots: ['<rootDir>/test/native'],
    testMatch: ['**/*.test.tsx'],
    testPathIgnorePatterns: [leftToTheOther],
    transform: {
      [`/node_modules/(${NEED_BABEL}).*${SCRIPTS}`]: ['babel-jest', { ...babel[1], presets }],
      '/apps/mobile/src/.*\\.tsx$': swc({ syntax: 'typescript' }, 'nativewind'),
      '\\.tsx?$': swc({ syntax: 'typescript' }),
      '\\.jsx?$': swc({ syntax: 'ecmascript', jsx: true }),
      ...assetTransforms,
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${NEED_BABEL}|${UNCOMPILED})`,
      // Large, and compiled already.
      '/Renderer/implementations/',
      '/expo/virtual/streams',
    ],
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      '^lucide-react-native/icons/(.*)':
        '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1',
    },
    setupFiles: [
      ...preset.setupFiles,
      'react-native-gesture-handler/jestSetup',
      '@testing-library/react-native/dont-cleanup-after-each',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/native/native-modules.cjs'],
    fakeTimers: { enableGlobally: true },
  };
}

module.exports = {
  // Screens render on both platforms. Logic that is the same on both runs on one.
  projects: [
    project(getIOSPreset(), 'offline.test'),
    project(getAndroidPreset(), 'failure-paths.test'),
  ],
  maxWorkers: 2,
  // A warning during a test fails it. What libraries print as they load is noise.
  silent: true,
  testTimeout: 120_000,
};

const path = require('node:path');

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const UNCOMPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@shopify/flash-list',
  '@hookform',
  'd3-',
  'internmap',
];

function createProject(platform, testDirectories) {
  const babelTransform = [
    'babel-jest',
    {
      configFile: path.join(ROOT_DIRECTORY, 'mobile/babel.config.js'),
      caller: { name: 'metro', bundler: 'jest', platform },
    },
  ];
  return {
    rootDir: ROOT_DIRECTORY,
    roots: ['<rootDir>/mobile', '<rootDir>/test/mobile'],
    preset: `jest-expo/${platform}`,
    testMatch: testDirectories.map((directory) => `<rootDir>/${directory}/**/*.test.{ts,tsx}`),
    testEnvironment: '<rootDir>/test/mobile/support/environment.cjs',
    resolver: 'react-native-worklets/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/test/mobile/support/setup.ts'],
    transform: { '\\.[jt]sx?$': babelTransform, '\\.mjs$': babelTransform },
    transformIgnorePatterns: [
      `/node_modules/(?!(${UNCOMPILED_PACKAGES.join('|')}))`,
      '/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/',
    ],
  };
}

module.exports = {
  rootDir: ROOT_DIRECTORY,
  globalSetup: '<rootDir>/test/mobile/support/start-server.cjs',
  globalTeardown: '<rootDir>/test/mobile/support/stop-server.cjs',
  testTimeout: 120_000,
  maxWorkers: 2,
  projects: [
    createProject('ios', ['test/mobile', 'mobile/src']),
    createProject('android', ['test/mobile/acceptance', 'mobile/src/device']),
  ],
};

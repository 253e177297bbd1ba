const { dirname, join } = require('node:path');

const SHIPPED_AS_SOURCE = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@sentry',
  '@gorhom',
  '@shopify/flash-list',
  'nativewind',
  'sonner-native',
  '@reduxjs/toolkit',
  'immer',
  'react-redux',
  'standard-navigation',
  'supercluster',
  'kdbush',
  '@hookform',
];

const projectFor = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  roots: ['<rootDir>/src', '<rootDir>/test'],
  testEnvironment: './test/support/environment.js',
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['./test/support/setup.ts'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    // The built entry needs the development menu, which tests do not have.
    '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src/index.ts',
    // The phone's build of axios needs XMLHttpRequest; Node's makes real calls to the fake API.
    '^axios$': join(dirname(require.resolve('axios/package.json')), 'dist/node/axios.cjs'),
  },
  transformIgnorePatterns: [
    `/node_modules/(?!(${SHIPPED_AS_SOURCE.join('|')}))`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
});

module.exports = { testTimeout: 120_000, projects: ['android', 'ios'].map(projectFor) };

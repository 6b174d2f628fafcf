const androidPreset = require('jest-expo/android/jest-preset');

const ESM_PACKAGES = [
  '(@|jest-)?react-native',
  '@?expo',
  '@gorhom',
  '@shopify',
  'approx-string-match',
  'standard-navigation',
];

module.exports = {
  preset: 'jest-expo/android',
  testMatch: ['**/*.test.ts', '**/*.test.tsx'],
  setupFilesAfterEnv: [
    '<rootDir>/test/setup-console.ts',
    '<rootDir>/test/setup-fast-check.ts',
    '<rootDir>/test/setup-ui-libraries.ts',
  ],
  // With a cold cache, the first test of a file includes the transformation of every route.
  testTimeout: 180_000,
  modulePathIgnorePatterns: ['<rootDir>/android', '<rootDir>/build'],
  transform: {
    ...androidPreset.transform,
    // The tests run the same React Compiler output as the release bundle.
    '\\.[jt]sx?$': [
      'babel-jest',
      {
        caller: {
          name: 'metro',
          bundler: 'metro',
          platform: 'android',
          supportsReactCompiler: true,
        },
      },
    ],
  },
  transformIgnorePatterns: [`/node_modules/(?!(${ESM_PACKAGES.join('|')}))`],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/$1',
    // Metro bundles the source too. The worklets of the CommonJS build capture whole modules.
    '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
    '^react-native-worklets$': 'react-native-worklets/src/mock',
  },
};

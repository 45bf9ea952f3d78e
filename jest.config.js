// These packages ship untranspiled sources or ES modules only.
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@reduxjs/toolkit',
  '@sayem314',
  'immer',
  'react-redux',
  'uuid',
];

module.exports = {
  projects: [
    {
      displayName: 'app',
      preset: '@react-native/jest-preset',
      resolver: 'react-native-worklets/jest/resolver.js',
      testMatch: ['<rootDir>/test/{unit,feature,acceptance}/**/*.test.{ts,tsx}'],
      setupFilesAfterEnv: ['<rootDir>/test/support/setupJest.ts'],
      transform: {'\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js'},
      transformIgnorePatterns: [`node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`],
      modulePathIgnorePatterns: ['<rootDir>/server'],
    },
    {
      displayName: 'contract',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/test/contract/**/*.test.ts'],
      modulePathIgnorePatterns: ['<rootDir>/server'],
    },
  ],
  testTimeout: 60_000,
};

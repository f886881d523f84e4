const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@shopify/flash-list',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  // Looking up a global in Jest's sandbox is slow, and the image tests call Math per pixel.
  sandboxInjectedGlobals: ['Math'],
  // The first render of the whole app compiles React Native's lazily loaded modules.
  testTimeout: 60_000,
  roots: ['src', 'tests', 'dev'],
  testMatch: ['**/*.test.ts?(x)'],
  transformIgnorePatterns: [
    `node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`,
  ],
};

const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@shopify/flash-list',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['src', 'tests', 'dev'],
  testMatch: ['**/*.test.ts?(x)'],
  transformIgnorePatterns: [
    `node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`,
  ],
};

const NATIVE_ONLY_LIBRARIES = [
  '@dr.pogodin/react-native-fs',
  '@react-native-async-storage/async-storage',
  '@react-native-community/netinfo',
  '@react-native-documents/picker',
  'react-native-device-info',
  'react-native-haptic-feedback',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-localize',
  'react-native-nitro-*',
  'react-native-permissions',
  'react-native-share',
  'react-native-vision-camera*',
];

const devImports = {
  group: ['**/dev/**'],
  message: 'Product code must not import dev/; an entry point hands it in.',
};
const nativeImports = {
  group: [...NATIVE_ONLY_LIBRARIES, '../**/native/**', './native/**'],
  message: 'Only src/native imports native-only code; use PlatformServices.',
};

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['server/', 'src/services/api/schema.d.ts'],
  overrides: [
    {
      files: ['src/**'],
      excludedFiles: ['**/*.test.*'],
      rules: {
        'no-console': ['error', { allow: ['warn', 'error'] }],
        'no-restricted-imports': [
          'error',
          { patterns: [devImports, nativeImports] },
        ],
      },
    },
    {
      files: ['App.tsx', 'index.js', 'src/native/**'],
      excludedFiles: ['**/*.test.*'],
      rules: { 'no-restricted-imports': ['error', { patterns: [devImports] }] },
    },
    {
      files: ['*.mjs', '*.mts'],
      parser: '@typescript-eslint/parser',
      env: { node: true },
    },
  ],
};

// These packages ship only ES modules or uncompiled React Native code.
const COMPILED_FOR_TESTS = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@gorhom',
  '@?expo',
  '@?firebase',
  'uuid',
  'p-limit',
  'yocto-queue',
  'flatbush',
  'flatqueue',
  'react-error-boundary',
  'standard-navigation',
];

module.exports = {
  preset: 'jest-expo',
  roots: ['<rootDir>/__tests__'],
  testMatch: ['**/*.test.js'],
  testTimeout: 60_000,
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/__tests__/support/setup.js'],
  transform: { '\\.m?[jt]sx?$': ['babel-jest', { presets: ['babel-preset-expo'] }] },
  transformIgnorePatterns: [
    `/node_modules/(?!${COMPILED_FOR_TESTS.join('|')})`,
    '/node_modules/react-native-(reanimated|worklets)/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
};

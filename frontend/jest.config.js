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

const projectFor = (platform, testMatch) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  rootDir: __dirname,
  roots: ['<rootDir>/__tests__'],
  testMatch: [testMatch],
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/__tests__/support/setup.js'],
  transform: {
    '\\.m?[jt]sx?$': [
      'babel-jest',
      { presets: ['babel-preset-expo'], caller: { name: 'metro', bundler: 'jest', platform } },
    ],
  },
  transformIgnorePatterns: [
    `/node_modules/(?!${COMPILED_FOR_TESTS.join('|')})`,
    '/node_modules/react-native-(reanimated|worklets)/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
});

module.exports = {
  testTimeout: 60_000,
  // Only the adapters differ between the platforms.
  projects: [projectFor('ios', '**/*.test.js'), projectFor('android', '**/adapters/*.test.js')],
};

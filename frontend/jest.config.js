const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/test'],
  // The preset names no Babel preset of its own, and the app needs no Babel file.
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      { presets: ['babel-preset-expo'], caller: { name: 'metro', bundler: 'jest', platform } },
    ],
  },
  transformIgnorePatterns: [
    '/node_modules/(?!((jest-)?react-native|react-freeze|@react-native|@react-navigation|@?expo|@shopify|@gorhom))',
  ],
  resolver: '<rootDir>/test/support/resolver.js',
  // There is no XMLHttpRequest here, so calls to the test's server go through Node.
  moduleNameMapper: { '^axios$': require.resolve('axios') },
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/support/install-fakes.js'],
});

module.exports = {
  projects: [project('ios'), project('android')],
  // With an empty cache, the first test to load the app waits for Babel to compile React Native.
  testTimeout: 240_000,
  // A test kills the app by dropping its modules, which leaves a drive's repeating timers running.
  forceExit: true,
};

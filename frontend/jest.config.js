const project = (platform) => ({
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
    '/node_modules/(?!((jest-)?react-native|@react-native|@react-navigation|@?expo|@shopify|@gorhom))',
  ],
  resolver: 'react-native-worklets/jest/resolver.js',
  // There is no XMLHttpRequest here, so calls to the test's server go through Node.
  moduleNameMapper: { '^axios$': require.resolve('axios') },
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/support/install-fakes.js'],
});

module.exports = { projects: [project('ios'), project('android')], testTimeout: 60_000 };

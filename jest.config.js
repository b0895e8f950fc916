const transformedPackages = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@backpackapp-io',
  '@shopify/flash-list',
];

module.exports = {
  preset: 'jest-expo',
  roots: ['<rootDir>/test', '<rootDir>/src'],
  resolver: 'react-native-worklets/jest/resolver',
  moduleNameMapper: {
    // Metro resolves this import to the source. In the prebuilt files, the gesture callbacks are not worklets.
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setUpJest.ts'],
  testTimeout: 60_000,
  transformIgnorePatterns: [
    `/node_modules/(?!(${transformedPackages.join('|')}))`,
  ],
};

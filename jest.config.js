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
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setUpJest.ts'],
  testTimeout: 30_000,
  transformIgnorePatterns: [
    `/node_modules/(?!(${transformedPackages.join('|')}))`,
  ],
};

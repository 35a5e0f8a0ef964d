// A zone with daylight saving, so that time rules meet both changes on any machine.
process.env.TZ = 'Europe/London';

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-worklets/jest/resolver',
  // The source that Metro bundles. In the compiled copy, the worklets plugin does not recognise the gestures.
  moduleNameMapper: {
    '^react-native-gesture-handler/(ReanimatedSwipeable)$': 'react-native-gesture-handler/src/components/$1',
  },
  roots: ['<rootDir>/js'],
  testMatch: ['**/*.test.js'],
  testTimeout: 120000,
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@react-navigation|@notifee|@dr\\.pogodin|@?expo|csv-stringify|@legendapp))',
  ],
};

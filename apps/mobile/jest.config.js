const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  testMatch: ['<rootDir>/test/*.test.{ts,tsx}'],
  resolver: 'react-native-reanimated/jest/resolver',
  setupFilesAfterEnv: ['<rootDir>/test/support/fakes.ts'],
  // These ship as ES modules or TypeScript.
  transformIgnorePatterns: [
    '/node_modules/(?!@?(react-native|expo|legendapp)|standard-navigation|eventsource-parser|lucide-react-native)',
    '/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/',
  ],
  moduleNameMapper: {
    // Node's sockets take the place of the phone's.
    '^axios$': require.resolve('axios'),
    '^lucide-react-native/icons/(.*)': require.resolve('lucide-react-native/icons/x').replace(/x\.js$/, '$1.js'),
  },
});

module.exports = {
  projects: ['ios', 'android'].map(project),
  testTimeout: 120_000,
  // The app runs on real timers and a real server, outside React's `act`, which warns at every update.
  silent: true,
};

process.env.TZ = 'America/Los_Angeles';

const ES_MODULE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  '@reduxjs',
  'immer',
  'react-redux',
  'standard-navigation',
];

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/tests'],
    testMatch,
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/setup.ts'],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@dev/(.*)$': '<rootDir>/dev/$1',
      '^@tests/(.*)$': '<rootDir>/tests/$1',
      // Jest cannot resolve this entry point, whose package.json names a directory.
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`],
  };
}

module.exports = {
  testTimeout: 60_000,
  // A worker otherwise grows past 2 GB, and freeing that can exceed the 500 ms that Jest allows for its exit.
  workerIdleMemoryLimit: '512MB',
  // Rules are the same on both systems, so iOS runs only the tests that render screens.
  projects: [createProject('android', ['**/*.test.ts?(x)']), createProject('ios', ['**/*.test.tsx'])],
};

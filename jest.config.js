const shared = {
  moduleNameMapper: {
    // Metro takes this entry from its source, where the worklets plugin finds the gesture callbacks.
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      '<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable',
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@dev/(.*)$': '<rootDir>/dev/$1',
  },
  roots: ['<rootDir>/src', '<rootDir>/scripts', '<rootDir>/dev'],
};

/** Screens and device adapters (`*.test.tsx`) run once per phone platform. */
function createPhoneProject(platform) {
  return {
    ...shared,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver',
    testMatch: ['**/__tests__/**/*.test.tsx'],
    setupFilesAfterEnv: ['<rootDir>/dev/testing/setupPhone.ts'],
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...shared,
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['**/__tests__/**/*.test.ts'],
      transform: { '\\.[jt]sx?$': 'babel-jest' },
      transformIgnorePatterns: ['/node_modules/(?!expo/virtual)'],
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};

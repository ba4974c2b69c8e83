export default {
  displayName: 'native',
  preset: '@react-native/jest-preset',
  testMatch: ['<rootDir>/test/native/**/*.test.js'],
};

// The packages and the server run as native ES modules. The app has its own configuration.
export default {
  roots: ['<rootDir>/packages', '<rootDir>/services'],
  testEnvironment: 'node',
  transform: {},
  testTimeout: 60_000,
};

const ports = require('./ports.json');

// The specs arrange their data on the development server, with the acceptance tests' own functions.
process.env.TEST_API_URL = `http://127.0.0.1:${ports.api}`;

module.exports = {
  testMatch: ['<rootDir>/specs/*.e2e.ts'],
  transform: { '\\.ts$': ['babel-jest', { configFile: false, presets: ['module:@react-native/babel-preset'] }] },
  testEnvironment: 'detox/runners/jest/testEnvironment',
  globalSetup: 'detox/runners/jest/globalSetup',
  globalTeardown: 'detox/runners/jest/globalTeardown',
  reporters: ['detox/runners/jest/reporter'],
  // The specs share one device and one connectivity control port.
  maxWorkers: 1,
  testTimeout: 180_000,
  verbose: true,
};

const TRANSFORMED_PACKAGES = [
  '@react-native',
  '@react-navigation',
  'react-native',
  'lucide-react-native',
  'd3-',
  'internmap',
  'standard-navigation',
];

// Metro compiles import() itself; Jest's CommonJS runtime does not.
const BABEL_PLUGINS = ['@babel/plugin-transform-dynamic-import'];

function createProject(platform) {
  // What Metro passes to Babel for a phone.
  const caller = { platform, unstable_transformProfile: 'hermes-stable' };
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
    testMatch: ['<rootDir>/{src,test}/**/*.test.{ts,tsx}'],
    resolver: '<rootDir>/test/resolveModule.js',
    transform: { '^.+\\.(js|mjs|ts|tsx)$': ['babel-jest', { caller, plugins: BABEL_PLUGINS, inputSourceMap: false }] },
    transformIgnorePatterns: [`node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setUpTests.ts'],
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  globalSetup: '<rootDir>/test/startServer.ts',
  globalTeardown: '<rootDir>/test/stopServer.ts',
  // The default leaves one core free, which is half of a two-core machine.
  maxWorkers: '100%',
  // A worker's heap grows with each file, and one of 2 GB misses Jest's deadline for exiting.
  workerIdleMemoryLimit: '1GB',
  testTimeout: 60_000,
};

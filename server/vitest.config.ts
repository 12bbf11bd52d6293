import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    globalSetup: './test/globalSetup.ts',
    // Each file has its own database and the server has no module-level state, so files can share loaded modules.
    isolate: false,
    // The default leaves one core free, which is half of a two-core machine.
    maxWorkers: '100%',
    testTimeout: 30_000,
    hookTimeout: 60_000,
    // A generated test's title names its endpoint in full.
    chaiConfig: { truncateThreshold: 120 },
    // Far from Canada, so that a date that depends on the process's time zone fails a test.
    env: { TZ: 'Europe/Paris' },
  },
});

import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['dev/deployment/*.verify.ts'],
    // The steps are one path, so nothing after a failed step has meaning.
    bail: 1,
    reporters: ['tree'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});

import { defineConfig } from 'vitest/config';

export default defineConfig({ test: { include: ['*.check.ts'], hookTimeout: 120_000 } });

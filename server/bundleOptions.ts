import type { BuildOptions } from 'esbuild';
import packageJson from './package.json';

/** @tandem/core is TypeScript source, so it is inlined. The server's other dependencies load from node_modules. */
export const BUNDLE_OPTIONS = {
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  external: Object.keys(packageJson.dependencies).filter((name) => name !== '@tandem/core'),
} satisfies BuildOptions;

/** The PDF parser goes beside `main.js`, which starts it by a relative path. */
export const ENTRY_POINTS = [
  'src/main.ts',
  'src/commands/*.ts',
  { in: 'src/features/files/parsePdfProcess.js', out: 'parsePdfProcess' },
];

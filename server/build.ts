import { rm } from 'node:fs/promises';
import { build } from 'esbuild';
import packageJson from './package.json';

await rm('dist', { recursive: true, force: true });

// @tandem/core is TypeScript source, so it is inlined. The server's other dependencies load from node_modules.
await build({
  entryPoints: ['src/main.ts', 'src/commands/*.ts'],
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  external: Object.keys(packageJson.dependencies).filter((name) => name !== '@tandem/core'),
});

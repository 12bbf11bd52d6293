import { rm } from 'node:fs/promises';
import { build } from 'esbuild';
import { BUNDLE_OPTIONS } from './bundleOptions';

await rm('dist', { recursive: true, force: true });
await build({
  ...BUNDLE_OPTIONS,
  entryPoints: [
    'src/main.ts',
    'src/commands/*.ts',
    { in: 'src/features/files/parsePdfProcess.js', out: 'parsePdfProcess' },
  ],
  outdir: 'dist',
});

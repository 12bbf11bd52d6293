import { rm } from 'node:fs/promises';
import { build } from 'esbuild';
import { BUNDLE_OPTIONS, ENTRY_POINTS } from './bundleOptions';

await rm('dist', { recursive: true, force: true });
await build({ ...BUNDLE_OPTIONS, entryPoints: ENTRY_POINTS, outdir: 'dist' });

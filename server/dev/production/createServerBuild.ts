import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';
import { BUNDLE_OPTIONS, ENTRY_POINTS } from '../../bundleOptions';

const SERVER_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

/** Builds the server into a directory of its own. It is inside the workspace, where the dependencies resolve. */
export async function createServerBuild(): Promise<{ mainPath: string; delete: () => Promise<void> }> {
  const outdir = path.join(SERVER_DIRECTORY, 'build', randomUUID());
  await build({ ...BUNDLE_OPTIONS, absWorkingDir: SERVER_DIRECTORY, entryPoints: ENTRY_POINTS, outdir });
  return { mainPath: path.join(outdir, 'main.js'), delete: () => rm(outdir, { recursive: true }) };
}

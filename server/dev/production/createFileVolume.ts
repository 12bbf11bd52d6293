import { mkdir, mkdtemp, rename, rm, symlink, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

export interface FileVolume {
  directory: string;
  /** While unavailable, every read and write under `directory` fails with ENOTDIR, even for root. */
  setAvailable(isAvailable: boolean): Promise<void>;
  delete(): Promise<void>;
}

/** `directory` is a symbolic link, to either a directory or a regular file. */
export async function createFileVolume(): Promise<FileVolume> {
  const parentDirectory = await mkdtemp(path.join(tmpdir(), 'tandem-files-'));
  const directory = path.join(parentDirectory, 'volume');
  await mkdir(path.join(parentDirectory, 'available'));
  await writeFile(path.join(parentDirectory, 'unavailable'), '');

  async function setAvailable(isAvailable: boolean): Promise<void> {
    // Renaming replaces the link atomically.
    await symlink(isAvailable ? 'available' : 'unavailable', `${directory}.next`);
    await rename(`${directory}.next`, directory);
  }

  await setAvailable(true);
  return { directory, setAvailable, delete: () => rm(parentDirectory, { recursive: true }) };
}

import { randomUUID } from 'node:crypto';
import { access, constants, link, mkdir, open, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

export interface FileStore {
  /** Writes atomically. A key that exists keeps its content, and the result is then false. */
  create(key: string, content: Buffer): Promise<boolean>;
  read(key: string): Promise<Buffer>;
  /** Deleting a key that does not exist is not an error. */
  delete(key: string): Promise<void>;
  /** Rejects when the volume is not mounted or is read-only. */
  assertWritable(): Promise<void>;
}

/** A file's own flush does not cover its name, which a power failure could otherwise lose. */
async function flushDirectory(directory: string): Promise<void> {
  // Windows cannot flush a directory.
  if (process.platform !== 'win32') {
    const handle = await open(directory, 'r');
    await handle.sync().finally(() => handle.close());
  }
}

export function createDiskFileStore(rootDirectory: string): FileStore {
  function resolveKey(key: string): string {
    if (!/^[\w-]+(\/[\w-]+)*(\.\w+)?$/.test(key)) {
      throw new RangeError(`key (${key}) is not a relative path inside rootDirectory`);
    }
    return path.join(rootDirectory, key);
  }

  return {
    async create(key, content) {
      const filePath = resolveKey(key);
      const temporaryPath = `${filePath}.${randomUUID()}.tmp`;
      await mkdir(path.dirname(filePath), { recursive: true, mode: 0o700 });
      try {
        await writeFile(temporaryPath, content, { mode: 0o600, flush: true });
        // Unlike rename, link fails when its target exists.
        await link(temporaryPath, filePath);
        await flushDirectory(path.dirname(filePath));
        return true;
      } catch (error) {
        if (error instanceof Error && 'code' in error && error.code === 'EEXIST') {
          return false;
        }
        throw error;
      } finally {
        await rm(temporaryPath, { force: true });
      }
    },
    read: async (key) => readFile(resolveKey(key)),
    delete: async (key) => rm(resolveKey(key), { force: true }),
    assertWritable: () => access(rootDirectory, constants.W_OK),
  };
}

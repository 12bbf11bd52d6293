import type { DatabaseTransaction } from '../../db/Database';
import { ApiError } from '../../http/ApiError';
import type { DownloadableFile } from '../../http/sendFile';
import type { FileStore } from '../../storage/FileStore';

/** In a member transaction, the policy on `files` decides who may read the file. */
export async function readFile(
  transaction: DatabaseTransaction,
  fileStore: FileStore,
  storageKey: string,
): Promise<DownloadableFile> {
  const file = await transaction
    .selectFrom('files')
    .select('mime')
    .where('storageKey', '=', storageKey)
    .executeTakeFirstOrThrow(() => new ApiError('not_found', `file ${storageKey} does not exist`));
  return { content: await fileStore.read(storageKey), mime: file.mime };
}

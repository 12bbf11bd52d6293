import { DateTime } from 'luxon';
import * as v from 'valibot';
import { runOwnerTransaction } from '../../db/transactions';
import { enqueueJob, type Job } from '../../jobs/Job';
import { lockFileContent } from './lockFileContent';

const RETENTION_DAYS = 30;

/** Runs after the row's deletion has committed, so that a failure cannot leave a row without its content. */
export const deleteFileContentJob: Job<{ storageKey: string }> = {
  name: 'deleteFileContent',
  payloadSchema: v.object({ storageKey: v.string() }),
  run: ({ database, fileStore }, { storageKey }) =>
    runOwnerTransaction(database, async (transaction) => {
      await lockFileContent(transaction, storageKey);
      const uploadedAgain = await transaction
        .selectFrom('files')
        .select('storageKey')
        .where('storageKey', '=', storageKey)
        .executeTakeFirst();
      if (!uploadedAgain) {
        await fileStore.delete(storageKey);
      }
    }),
};

/** Deletes the uploads that no claim references. The app uploads a receipt again if its claim is sent later. */
export const deleteUnattachedFilesJob: Job = {
  name: 'deleteUnattachedFiles',
  payloadSchema: v.unknown(),
  schedule: '43 8 * * *',
  async run({ database, clock }) {
    const cutoff = DateTime.fromJSDate(clock.now()).minus({ days: RETENTION_DAYS }).toJSDate();
    await runOwnerTransaction(database, async (transaction) => {
      const files = await transaction
        .deleteFrom('files')
        .where('isAttached', '=', false)
        .where('uploadedAt', '<', cutoff)
        .returning('storageKey')
        .execute();
      for (const file of files) {
        await enqueueJob(transaction, deleteFileContentJob, file);
      }
    });
  },
};

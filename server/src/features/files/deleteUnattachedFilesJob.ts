import { DateTime } from 'luxon';
import * as v from 'valibot';
import type { Job } from '../../jobs/Job';

const RETENTION_DAYS = 30;

/** Deletes the uploads that no claim references. The app uploads a receipt again if its claim is sent later. */
export const deleteUnattachedFilesJob: Job = {
  name: 'deleteUnattachedFiles',
  payloadSchema: v.unknown(),
  schedule: '43 8 * * *',
  async run({ database, fileStore, clock }) {
    const cutoff = DateTime.fromJSDate(clock.now()).minus({ days: RETENTION_DAYS }).toJSDate();
    await database.owner.transaction().execute(async (transaction) => {
      const files = await transaction
        .deleteFrom('files')
        .where('isAttached', '=', false)
        .where('uploadedAt', '<', cutoff)
        .returning('storageKey')
        .execute();
      for (const { storageKey } of files) {
        await fileStore.delete(storageKey);
      }
    });
  },
};

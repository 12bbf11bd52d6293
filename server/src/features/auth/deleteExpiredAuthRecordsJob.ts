import { DateTime } from 'luxon';
import * as v from 'valibot';
import type { Job } from '../../jobs/Job';

const SESSION_IDLE_TIMEOUT_DAYS = 180;

export const deleteExpiredAuthRecordsJob: Job = {
  name: 'deleteExpiredAuthRecords',
  payloadSchema: v.unknown(),
  schedule: '17 * * * *',
  async run({ database, clock }) {
    const now = DateTime.fromJSDate(clock.now());
    const previousDay = now.minus({ days: 1 }).toJSDate();
    const idleCutoff = now.minus({ days: SESSION_IDLE_TIMEOUT_DAYS }).toJSDate();
    await database.owner.deleteFrom('attempts').where('occurredAt', '<', previousDay).execute();
    await database.owner.deleteFrom('verifications').where('sentAt', '<', previousDay).execute();
    await database.owner.deleteFrom('sessions').where('refreshedAt', '<', idleCutoff).execute();
  },
};

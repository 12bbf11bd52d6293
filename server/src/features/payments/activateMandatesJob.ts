import * as v from 'valibot';
import { runOwnerTransaction } from '../../db/transactions';
import type { Job } from '../../jobs/Job';
import { getBankingDate } from '../../payments/noticePeriod';
import { updateMandateStatus } from './updateMandateStatus';

/** Asks the gateway for the status of each mandate whose notice period has ended. */
export const activateMandatesJob: Job = {
  name: 'activateMandates',
  payloadSchema: v.unknown(),
  schedule: '1 * * * *',
  async run({ database, clock, createPaymentGateway }) {
    const now = clock.now();
    const dueMandates = await database.owner
      .selectFrom('mandates')
      .select('gatewayMandateId')
      .where('status', '=', 'PendingSubmission')
      .where('activatesOn', '<=', getBankingDate(now))
      .execute();
    for (const { gatewayMandateId } of dueMandates) {
      await runOwnerTransaction(database, async (transaction) => {
        const { status } = await createPaymentGateway(transaction).getMandate(gatewayMandateId);
        if (status !== 'PendingSubmission') {
          await updateMandateStatus(transaction, gatewayMandateId, status, now);
        }
      });
    }
  },
};

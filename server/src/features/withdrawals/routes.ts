import { createWithdrawalEndpoint } from '@tandem/core';
import { runMemberRead } from '../../db/runMemberRead';
import { runMemberTransaction } from '../../db/transactions';
import type { Dependencies } from '../../Dependencies';
import type { Router } from '../../http/Router';
import { verifyReauthentication } from '../../security/verifyReauthentication';
import { findRepeatedTransaction } from '../transactions/insertMemberTransaction';
import { createWithdrawal } from './createWithdrawal';

export function addWithdrawalRoutes(router: Router, { database }: Dependencies): void {
  router.addMemberRoute(createWithdrawalEndpoint, async (request) => {
    const { session, body, now } = request;
    const repeatedWithdrawal = await runMemberRead(database, session.memberId, (transaction) =>
      findRepeatedTransaction(transaction, { ...body, kind: 'Withdrawal' }),
    );
    if (repeatedWithdrawal) {
      return repeatedWithdrawal;
    }
    await verifyReauthentication(database, request);
    return runMemberTransaction(database, session.memberId, (transaction) => createWithdrawal(transaction, body, now));
  });
}

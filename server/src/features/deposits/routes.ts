import { saveDepositAccountEndpoint } from '@tandem/core';
import { runMemberTransaction } from '../../db/transactions';
import type { Dependencies } from '../../Dependencies';
import type { Router } from '../../http/Router';
import { verifyReauthentication } from '../../security/verifyReauthentication';
import { saveDepositAccount } from './saveDepositAccount';

export function addDepositRoutes(router: Router, { database, config }: Dependencies): void {
  router.addMemberRoute(saveDepositAccountEndpoint, async (request) => {
    const { session, params, body, now } = request;
    await verifyReauthentication(database, request);
    return runMemberTransaction(database, session.memberId, (transaction) =>
      saveDepositAccount(transaction, config.encryptionKeys, { ...params, bankAccount: body.bankAccount }, now),
    );
  });
}

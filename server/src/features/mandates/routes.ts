import { createMandateEndpoint, getMandateEndpoint } from '@tandem/core';
import { runMemberRead } from '../../db/runMemberRead';
import { runMemberTransaction } from '../../db/transactions';
import type { Dependencies } from '../../Dependencies';
import type { Router } from '../../http/Router';
import { verifyReauthentication } from '../../security/verifyReauthentication';
import { createMandate, findRepeatedMandate } from './createMandate';
import { getMandate } from './getMandate';

export function addMandateRoutes(router: Router, dependencies: Dependencies): void {
  const { database, config } = dependencies;

  router.addMemberRoute(createMandateEndpoint, async (request) => {
    const {
      session: { memberId },
      body,
      now,
    } = request;
    const repeatedMandate = await runMemberRead(database, memberId, (transaction) =>
      findRepeatedMandate(transaction, config.encryptionKeys, memberId, body),
    );
    if (repeatedMandate) {
      return repeatedMandate;
    }
    await verifyReauthentication(database, request);
    return runMemberTransaction(database, memberId, (transaction) =>
      createMandate(transaction, dependencies, memberId, body, now),
    );
  });

  router.addMemberRoute(getMandateEndpoint, ({ session: { memberId }, params }) =>
    runMemberRead(database, memberId, (transaction) => getMandate(transaction, memberId, params.mandateId)),
  );
}

import {
  addClaimDocumentsEndpoint,
  buildClaimExplanationPath,
  claimParamsSchema,
  claimRemainderEndpoint,
  getClaimEndpoint,
  listClaimsEndpoint,
  submitClaimEndpoint,
  withdrawClaimEndpoint,
} from '@tandem/core';
import { runMemberTransaction } from '../../db/transactions';
import type { Dependencies } from '../../Dependencies';
import { authenticateMember } from '../../http/authentication';
import { parseInput } from '../../http/parseInput';
import type { Router } from '../../http/Router';
import { sendFile } from '../../http/sendFile';
import { addClaimDocuments } from './addClaimDocuments';
import { claimRemainder } from './claimRemainder';
import { renderExplanation } from './explanation/renderExplanation';
import { getClaim } from './getClaim';
import { listClaims } from './listClaims';
import { submitClaim } from './submitClaim';
import { withdrawClaim } from './withdrawClaim';

export function addClaimRoutes(router: Router, { database, config, clock }: Dependencies): void {
  router.addMemberRoute(submitClaimEndpoint, ({ session, body, now }) =>
    runMemberTransaction(database, session.memberId, (transaction) => submitClaim(transaction, body, now)),
  );

  router.addMemberQueryRoute(listClaimsEndpoint, ({ credentials, query }) => listClaims(database, credentials, query));

  router.addMemberRoute(getClaimEndpoint, ({ session, params }) =>
    runMemberTransaction(database, session.memberId, (transaction) => getClaim(transaction, params.claimId)),
  );

  router.addMemberRoute(withdrawClaimEndpoint, ({ session, params, now }) =>
    runMemberTransaction(database, session.memberId, (transaction) => withdrawClaim(transaction, params.claimId, now)),
  );

  router.addMemberRoute(claimRemainderEndpoint, ({ session, params, body, now }) =>
    runMemberTransaction(database, session.memberId, (transaction) =>
      claimRemainder(transaction, { id: body.id, originalClaimId: params.claimId }, now),
    ),
  );

  router.addMemberRoute(addClaimDocumentsEndpoint, ({ session, params, body, now }) =>
    runMemberTransaction(database, session.memberId, (transaction) =>
      addClaimDocuments(transaction, params.claimId, body, now),
    ),
  );

  router.app.get(buildClaimExplanationPath(':claimId'), async (request, reply) => {
    const now = clock.now();
    const { memberId } = await authenticateMember(database, request, now);
    const { claimId } = parseInput(claimParamsSchema, request.params, 'params');
    const file = await runMemberTransaction(database, memberId, (transaction) =>
      renderExplanation(transaction, config, claimId, now),
    );
    return sendFile(reply, file);
  });
}

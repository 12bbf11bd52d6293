import {
  addClaimDocumentsEndpoint,
  claimRemainderEndpoint,
  downloadClaimExplanationEndpoint,
  getClaimEndpoint,
  listClaimsEndpoint,
  submitClaimEndpoint,
  withdrawClaimEndpoint,
} from '@tandem/core';
import { runMemberRead } from '../../db/runMemberRead';
import { runMemberTransaction } from '../../db/transactions';
import type { Dependencies } from '../../Dependencies';
import type { Router } from '../../http/Router';
import { addClaimDocuments } from './addClaimDocuments';
import { claimRemainder } from './claimRemainder';
import { renderExplanation } from './explanation/renderExplanation';
import { getClaim } from './getClaim';
import { listClaims } from './listClaims';
import { submitClaim } from './submitClaim';
import { withdrawClaim } from './withdrawClaim';

export function addClaimRoutes(router: Router, { database, config }: Dependencies): void {
  router.addMemberRoute(submitClaimEndpoint, ({ session, body, now }) =>
    runMemberTransaction(database, session.memberId, (transaction) => submitClaim(transaction, body, now)),
  );

  router.addMemberQueryRoute(listClaimsEndpoint, ({ credentials, query }) => listClaims(database, credentials, query));

  router.addMemberRoute(getClaimEndpoint, ({ session, params }) =>
    runMemberRead(database, session.memberId, (transaction) => getClaim(transaction, params.claimId)),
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

  router.addMemberFileRoute(downloadClaimExplanationEndpoint, ({ session, params, query, now }) =>
    runMemberRead(database, session.memberId, (transaction) =>
      renderExplanation(transaction, config, { ...params, ...query }, now),
    ),
  );
}

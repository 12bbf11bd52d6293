import {
  decideClaimEndpoint,
  getBackOfficeClaimEndpoint,
  listOpenClaimsEndpoint,
  recordCardClaimEndpoint,
  requestClaimDocumentsEndpoint,
  startClaimReviewEndpoint,
} from '@tandem/core/back-office';
import type { Router } from '../../http/Router';
import { decideClaim } from './decideClaim';
import { getClaim } from './getClaim';
import { listOpenClaims } from './listOpenClaims';
import { recordCardClaim } from './recordCardClaim';
import { requestClaimDocuments } from './requestClaimDocuments';
import { startClaimReview } from './startClaimReview';

export function addClaimBackOfficeRoutes(router: Router): void {
  router.addBackOfficeRoute(listOpenClaimsEndpoint, ({ transaction, query }) =>
    listOpenClaims(transaction, query.cursor),
  );

  router.addBackOfficeRoute(getBackOfficeClaimEndpoint, ({ transaction, params }) =>
    getClaim(transaction, params.claimId),
  );

  router.addBackOfficeRoute(startClaimReviewEndpoint, ({ transaction, params, now }) =>
    startClaimReview(transaction, params.claimId, now),
  );

  router.addBackOfficeRoute(requestClaimDocumentsEndpoint, ({ transaction, params, body, now }) =>
    requestClaimDocuments(transaction, params.claimId, body, now),
  );

  router.addBackOfficeRoute(decideClaimEndpoint, ({ transaction, params, body, now }) =>
    decideClaim(transaction, params.claimId, body, now),
  );

  router.addBackOfficeRoute(recordCardClaimEndpoint, ({ transaction, params, body, now }) =>
    recordCardClaim(transaction, { ...params, ...body }, now),
  );
}

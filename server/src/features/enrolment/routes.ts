import { confirmEnrolmentEndpoint, getEnrolmentEndpoint, saveEnrolmentStepEndpoint } from '@tandem/core';
import { runMemberRead } from '../../db/runMemberRead';
import { runMemberTransaction } from '../../db/transactions';
import type { Dependencies } from '../../Dependencies';
import type { Router } from '../../http/Router';
import { getEnrolment } from '../savings/getEnrolment';
import { getPlanTerms } from '../savings/getPlanTerms';
import { confirmEnrolment } from './confirmEnrolment';
import { saveEnrolmentStep } from './saveEnrolmentStep';

export function addEnrolmentRoutes(router: Router, { database, config }: Dependencies): void {
  router.addMemberRoute(getEnrolmentEndpoint, ({ session, params, now }) =>
    runMemberRead(database, session.memberId, async (transaction) => {
      const plan = await getPlanTerms(transaction, params.planId, now);
      return getEnrolment(transaction, plan.id);
    }),
  );

  router.addMemberRoute(saveEnrolmentStepEndpoint, ({ session, params, body, now }) =>
    runMemberTransaction(database, session.memberId, (transaction) =>
      saveEnrolmentStep(transaction, config.encryptionKeys, params.planId, body, now),
    ),
  );

  router.addMemberRoute(confirmEnrolmentEndpoint, async ({ session: { memberId }, params, now }) => {
    await runMemberTransaction(database, memberId, (transaction) =>
      confirmEnrolment(transaction, memberId, params.planId, now),
    );
    return {};
  });
}

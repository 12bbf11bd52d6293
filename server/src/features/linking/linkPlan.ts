import { planNumbersSchema, type CodeSubmission, type PlanNumbers } from '@tandem/core';
import * as v from 'valibot';
import { runOwnerTransaction } from '../../db/transactions';
import type { Dependencies } from '../../Dependencies';
import { ApiError } from '../../http/ApiError';
import { limitFailedAttempts, type AttemptLimit } from '../../security/attemptLimits';
import { getRecipient } from '../notifications/getRecipient';
import { completeVerification } from '../verification/completeVerification';
import { startVerification } from '../verification/startVerification';
import { assignPlan, type Link } from './assignPlan';
import { lockLinkablePlan } from './lockLinkablePlan';

const LINK_LIMIT: AttemptLimit = {
  name: 'link',
  maxAttemptCount: 5,
  windowMinutes: 60,
  lockMinutes: 30,
  errorCode: 'linking_locked',
};

/** Keeps the first character of the name and of the domain, and the top-level domain. */
function maskEmail(email: string): string {
  return email.replace(/^(.).*@(.).*(\.[^.]+)$/, '$1•••@$2•••$3');
}

/**
 * The numbers are enough when the plan has no holder email or has the member's. Otherwise it emails a code to the
 * holder and throws `link_code_required`, which counts as a failed attempt.
 */
export function linkPlan(
  { database, config }: Dependencies,
  memberId: string,
  numbers: PlanNumbers,
  now: Date,
): Promise<Link> {
  return limitFailedAttempts(database, LINK_LIMIT, memberId, now, async () => {
    const outcome = await runOwnerTransaction(database, async (transaction) => {
      const plan = await lockLinkablePlan(transaction, memberId, numbers);
      const { email, language } = await getRecipient(transaction, memberId);
      if (plan.memberId === memberId || plan.holderEmail === null || plan.holderEmail === email) {
        return assignPlan(transaction, config, { plan, memberId }, now);
      }
      const verificationId = await startVerification(
        transaction,
        config,
        { purpose: 'link', memberId, email: plan.holderEmail, language, payload: numbers, isDecoy: false },
        now,
      );
      return { verificationId, maskedEmail: maskEmail(plan.holderEmail) };
    });
    // Thrown outside the transaction, so that the verification commits.
    if ('verificationId' in outcome) {
      throw new ApiError('link_code_required', "holderEmail is not the member's email", { verification: outcome });
    }
    return outcome;
  });
}

export function verifyLink(
  { database, config }: Dependencies,
  memberId: string,
  submission: CodeSubmission,
  now: Date,
): Promise<Link> {
  const attempt = { purpose: 'link', memberId, ...submission } as const;
  return completeVerification(database, attempt, now, async (transaction, { email, payload }) => {
    const plan = await lockLinkablePlan(transaction, memberId, v.parse(planNumbersSchema, payload));
    if (plan.holderEmail !== email) {
      throw new ApiError('code_expired', `holderEmail changed after verification ${submission.verificationId} started`);
    }
    return assignPlan(transaction, config, { plan, memberId }, now);
  });
}

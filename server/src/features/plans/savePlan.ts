import { randomUUID } from 'node:crypto';
import type { PlanType } from '@tandem/core';
import type { PlanRecord } from '@tandem/core/back-office';
import type { DatabaseTransaction } from '../../db/Database';
import { createFieldError } from '../../http/ApiError';

interface PlanTarget {
  type: PlanType;
  /** `undefined` creates a plan. */
  planId: string | undefined;
  allowsLinkByNumbersOnly: boolean;
}

/** Saves the fields that both plan types share, and returns the plan's id. An update keeps the link to a member. */
export async function savePlan(
  transaction: DatabaseTransaction,
  { type, planId = randomUUID(), allowsLinkByNumbersOnly }: PlanTarget,
  { holderFirstName, holderLastName, holderEmail, province, startsOn, endsOn }: PlanRecord,
): Promise<string> {
  if (holderEmail === null && !allowsLinkByNumbersOnly) {
    throw createFieldError('holderEmail', 'required', 'holderEmail is required without allowsLinkByNumbersOnly');
  }
  if (endsOn !== null && endsOn < startsOn) {
    throw createFieldError('endsOn', 'date_invalid', `endsOn (${endsOn}) is before startsOn (${startsOn})`);
  }
  const columns = { holderFirstName, holderLastName, holderEmail, province, startsOn, endsOn };
  await transaction
    .insertInto('plans')
    .values({ id: planId, type, ...columns })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(columns))
    .execute();
  return planId;
}

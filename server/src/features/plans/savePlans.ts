import type { IsoDate, PlanType } from '@tandem/core';
import type { PlanRecord } from '@tandem/core/back-office';
import type { DatabaseTransaction } from '../../db/Database';
import { upsertRows } from '../../db/upsertRows';
import type { RowError } from '../../http/rowErrors';

export function findEndDateError(startsOn: IsoDate, endsOn: IsoDate | null): RowError | undefined {
  if (endsOn !== null && endsOn < startsOn) {
    return { field: 'endsOn', code: 'date_invalid', message: `endsOn (${endsOn}) is before startsOn (${startsOn})` };
  }
  return undefined;
}

export function findPlanRecordError(
  { holderEmail, startsOn, endsOn }: PlanRecord,
  { allowsLinkByNumbersOnly }: { allowsLinkByNumbersOnly: boolean },
): RowError | undefined {
  if (holderEmail === null && !allowsLinkByNumbersOnly) {
    return {
      field: 'holderEmail',
      code: 'required',
      message: 'holderEmail is required without allowsLinkByNumbersOnly',
    };
  }
  return findEndDateError(startsOn, endsOn);
}

/** Saves the fields that both plan types share, and returns the ids that changed. An update keeps the link to a member. */
export function savePlans(
  transaction: DatabaseTransaction,
  type: PlanType,
  plans: (PlanRecord & { planId: string })[],
): Promise<string[]> {
  return upsertRows(
    transaction,
    {
      table: 'plans',
      keyColumns: ['id'],
      valueColumns: ['type', 'holderFirstName', 'holderLastName', 'holderEmail', 'province', 'startsOn', 'endsOn'],
    },
    plans.map((plan) => ({ id: plan.planId, type, ...plan })),
  );
}

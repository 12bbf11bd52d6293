import {
  CLAIM_TYPE_BY_BENEFIT,
  CLAIM_TYPES,
  shiftDate,
  type BenefitCode,
  type ClaimType,
  type Dependant,
  type InsurancePlan,
  type IsoDate,
} from '@tandem/core';

export function listBenefitCodes(plan: InsurancePlan, type: ClaimType): BenefitCode[] {
  return plan.benefits.map(({ code }) => code).filter((code) => CLAIM_TYPE_BY_BENEFIT[code] === type);
}

export function listClaimTypes(plan: InsurancePlan): ClaimType[] {
  return CLAIM_TYPES.filter(
    (type) => plan.features.includes(type) && (type === 'hsa' || listBenefitCodes(plan, type).length > 0),
  );
}

/** Returns the benefit that `type` implies, or `null` when it has none or the member has to choose. */
export function findOnlyBenefitCode(plan: InsurancePlan, type: ClaimType): BenefitCode | null {
  const [firstCode, secondCode] = listBenefitCodes(plan, type);
  return firstCode && !secondCode ? firstCode : null;
}

/** Returns the dependants whose coverage has started and whose run-out has not ended. */
export function listClaimableDependants(plan: InsurancePlan, today: IsoDate): Dependant[] {
  return plan.dependants.filter(
    ({ startsOn, endsOn }) =>
      startsOn <= today && (endsOn === null || today <= shiftDate(endsOn, { days: plan.runOutDays })),
  );
}

import { isActiveClaim, type Benefit, type InsurancePlan } from '@tandem/core';

/** Returns the plan's benefits, starting with those that the person claims most often. */
export function sortBenefitsByUse(plan: InsurancePlan, patientId: string | null): Benefit[] {
  const claims = plan.claims.filter((claim) => claim.patientId === patientId && isActiveClaim(claim));
  const countClaims = ({ code }: Benefit): number => claims.filter((claim) => claim.benefitCode === code).length;
  return [...plan.benefits].sort((first, second) => countClaims(second) - countClaims(first));
}

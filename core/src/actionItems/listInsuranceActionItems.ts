import { countDaysBetween, isWithinPeriod, shiftDate, type IsoDate } from '../dates';
import { isActiveClaim, type ClaimSummary } from '../insurance/claim';
import { calculateBenefitUsage, CLAIM_DEADLINE_MONTHS } from '../insurance/coverage';
import { findHsaYear, listOpenHsaYears } from '../insurance/hsa';
import type { InsurancePlan } from '../insurance/insurancePlan';
import { listCoveredDependants } from '../insurance/planAvailability';
import { calculateRemainderCents } from '../insurance/remainder';
import { sortActionItems, type ActionItem } from './ActionItem';

const EXPIRY_NOTICE_DAYS = 90;

function isExpiringSoon(deadline: IsoDate, today: IsoDate): boolean {
  return countDaysBetween(today, deadline) <= EXPIRY_NOTICE_DAYS;
}

function getEarlierDate(date: IsoDate, otherDate: IsoDate | null | undefined): IsoDate {
  return otherDate && otherDate < date ? otherDate : date;
}

function listDocumentRequests(plan: InsurancePlan): ActionItem[] {
  return plan.claims
    .filter((claim) => claim.hasOpenDocumentRequest)
    .map(({ id: claimId, providerName, amountCents }) => ({
      kind: 'documentsRequested',
      id: `documentsRequested/${claimId}`,
      planId: plan.id,
      claimId,
      providerName,
      amountCents,
      deadline: null,
      isRequired: true,
    }));
}

function buildRemainderItem(plan: InsurancePlan, claim: ClaimSummary, amountCents: number): ActionItem {
  const claimDeadline = shiftDate(claim.serviceDate, { months: CLAIM_DEADLINE_MONTHS });
  return {
    kind: 'hsaRemainder',
    id: `hsaRemainder/${claim.id}`,
    planId: plan.id,
    claimId: claim.id,
    providerName: claim.providerName,
    amountCents,
    deadline: getEarlierDate(claimDeadline, findHsaYear(plan, claim.serviceDate)?.claimableUntil),
    isRequired: false,
  };
}

/** Offers one remainder at a time: they compete for the same credit, and the next appears once this one is claimed. */
function findRemainderItem(plan: InsurancePlan, today: IsoDate, dismissedIds: string[]): ActionItem | undefined {
  const items = plan.claims.flatMap((claim) => {
    const amountCents = calculateRemainderCents(plan, claim, today);
    return amountCents > 0 ? [buildRemainderItem(plan, claim, amountCents)] : [];
  });
  return sortActionItems(items).find(({ id }) => !dismissedIds.includes(id));
}

/** The credit that `remainderItem` would use is left out, so that no dollar is counted twice. */
function listExpiringHsaCredit(
  plan: InsurancePlan,
  today: IsoDate,
  remainderItem: ActionItem | undefined,
): ActionItem[] {
  const remainderClaim = plan.claims.find(
    ({ id }) => remainderItem?.kind === 'hsaRemainder' && id === remainderItem.claimId,
  );
  return listOpenHsaYears(plan, today).flatMap((year) => {
    const kind = today > year.expiresOn ? 'hsaRunOutEnding' : 'hsaExpiring';
    const deadline = kind === 'hsaRunOutEnding' ? year.claimableUntil : year.expiresOn;
    const paysRemainder =
      remainderClaim && isWithinPeriod(remainderClaim.serviceDate, { startsOn: year.startsOn, endsOn: year.expiresOn });
    const amountCents = year.remainingCents - (paysRemainder ? (remainderItem?.amountCents ?? 0) : 0);
    const id = `${kind}/${plan.id}/${year.startsOn}`;
    return amountCents > 0 && isExpiringSoon(deadline, today)
      ? [{ kind, id, planId: plan.id, amountCents, deadline, isRequired: false }]
      : [];
  });
}

/** Only for benefits that the person has claimed: every other maximum expires unused by design. */
function listExpiringBenefits(plan: InsurancePlan, today: IsoDate): ActionItem[] {
  const patients = isWithinPeriod(today, plan) ? [null, ...listCoveredDependants(plan, today)] : [];
  return patients.flatMap((dependant) =>
    plan.benefits.flatMap((benefit) => {
      const patientId = dependant?.id ?? null;
      const { code: benefitCode } = benefit;
      if (
        !plan.claims.some(
          (claim) => isActiveClaim(claim) && claim.benefitCode === benefitCode && claim.patientId === patientId,
        )
      ) {
        return [];
      }
      const { period, maximumRemainingCents: amountCents } = calculateBenefitUsage(plan, benefit, patientId, today);
      const deadline = getEarlierDate(getEarlierDate(period.endsOn, plan.endsOn), dependant?.endsOn);
      const id = `benefitExpiring/${patientId ?? plan.id}/${benefitCode}/${period.startsOn}`;
      return amountCents && isExpiringSoon(deadline, today)
        ? [
            {
              kind: 'benefitExpiring',
              id,
              planId: plan.id,
              benefitCode,
              patientId,
              amountCents,
              deadline,
              isRequired: false,
            },
          ]
        : [];
    }),
  );
}

export function listInsuranceActionItems(plan: InsurancePlan, today: IsoDate, dismissedIds: string[]): ActionItem[] {
  const remainderItem = findRemainderItem(plan, today, dismissedIds);
  return [
    ...listDocumentRequests(plan),
    ...(remainderItem ? [remainderItem] : []),
    ...listExpiringHsaCredit(plan, today, remainderItem),
    ...listExpiringBenefits(plan, today),
  ];
}

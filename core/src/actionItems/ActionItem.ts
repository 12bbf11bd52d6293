import type { IsoDate } from '../dates';
import type { BenefitCode } from '../insurance/benefits';

type ActionItemSubject =
  | {
      kind: 'hsaRemainder' | 'documentsRequested' | 'refusedDraft' | 'waitingDraft';
      claimId: string;
      providerName: string;
    }
  | { kind: 'hsaExpiring' | 'hsaRunOutEnding' | 'depositAccountMissing' | 'unfinishedEnrolment' | 'unfinishedClaim' }
  | { kind: 'benefitExpiring'; benefitCode: BenefitCode; patientId: string | null }
  | { kind: 'unclaimedMatch'; ratePct: number }
  | { kind: 'rrspDeadline'; accountId: string; taxYear: number };

/** One thing that is worth money to the member. */
export type ActionItem = ActionItemSubject & {
  /** Stable for one occurrence, so that a dismissal ends with it: next year's item has another id. */
  id: string;
  planId: string;
  /** `null` when the value is unknown, as for a match without a salary. */
  amountCents: number | null;
  deadline: IsoDate | null;
  /** A required item blocks a payment, so it cannot be dismissed. */
  isRequired: boolean;
};

const NO_DEADLINE = '9999-12-31';

/** An item that blocks a payment is due now. */
function getSortDate({ isRequired, deadline }: ActionItem): IsoDate {
  return isRequired ? '' : (deadline ?? NO_DEADLINE);
}

/** Orders by deadline, then by amount, largest first. */
export function sortActionItems(items: ActionItem[]): ActionItem[] {
  return [...items].sort(
    (first, second) =>
      getSortDate(first).localeCompare(getSortDate(second)) || (second.amountCents ?? 0) - (first.amountCents ?? 0),
  );
}

import type { BenefitCode, ClaimStatus, ClaimSummary, InsurancePlan } from '@tandem/core';
import type { TFunction } from 'i18next';
import Activity from 'lucide-react-native/icons/activity';
import Bone from 'lucide-react-native/icons/bone';
import Brain from 'lucide-react-native/icons/brain';
import Eye from 'lucide-react-native/icons/eye';
import Glasses from 'lucide-react-native/icons/glasses';
import Hand from 'lucide-react-native/icons/hand';
import Leaf from 'lucide-react-native/icons/leaf';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import Pill from 'lucide-react-native/icons/pill';
import Smile from 'lucide-react-native/icons/smile';
import Wallet from 'lucide-react-native/icons/wallet';
import type { IconComponent, StatusBadgeProps, Tone } from '../../ui';
import type { ListedClaim } from './mergeOutbox';

export const BENEFIT_ICONS: Record<BenefitCode, IconComponent> = {
  physiotherapy: Activity,
  massage: Hand,
  chiropractic: Bone,
  osteopathy: PersonStanding,
  acupuncture: Leaf,
  psychology: Brain,
  prescriptionDrugs: Pill,
  basicDental: Smile,
  majorDental: Smile,
  eyeExam: Eye,
  glasses: Glasses,
};

const STATUS_TONES: Record<ClaimStatus, Tone> = {
  Submitted: 'info',
  InReview: 'info',
  Paid: 'success',
  Rejected: 'error',
  Withdrawn: 'neutral',
};

type Service = Pick<ClaimSummary, 'type' | 'benefitCode'>;

export function getServiceIcon({ benefitCode }: Service): IconComponent {
  return benefitCode === null ? Wallet : BENEFIT_ICONS[benefitCode];
}

/** Returns the benefit's short name, or the type's name for an HSA claim. */
export function getServiceName(t: TFunction, { type, benefitCode }: Service): string {
  return benefitCode === null ? t(`claims.types.${type}`) : t(`claims.shortBenefits.${benefitCode}`);
}

/** Returns the first name of a dependant, or of the plan's holder when `patientId` is `null`. */
export function getPatientName(plan: InsurancePlan, patientId: string | null): string {
  return plan.dependants.find(({ id }) => id === patientId)?.firstName ?? plan.holderFirstName;
}

export function getClaimBadge(t: TFunction, claim: ListedClaim): StatusBadgeProps {
  if (claim.isDraft) {
    return claim.outboxEntry?.refusal
      ? { label: t('states.refusedBadge'), tone: 'error' }
      : { label: t('claims.statuses.Draft'), tone: 'warning' };
  }
  if (claim.hasOpenDocumentRequest) {
    return { label: t('claims.statuses.documentsRequested'), tone: 'warning' };
  }
  return { label: t(`claims.statuses.${claim.status}`), tone: STATUS_TONES[claim.status] };
}

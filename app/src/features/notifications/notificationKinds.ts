import type { NotificationKind } from '@tandem/core';
import AtSign from 'lucide-react-native/icons/at-sign';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Download from 'lucide-react-native/icons/download';
import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import KeyRound from 'lucide-react-native/icons/key-round';
import Landmark from 'lucide-react-native/icons/landmark';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Unlink from 'lucide-react-native/icons/unlink';
import Users from 'lucide-react-native/icons/users';
import type { StackNavigation } from '../../navigation/routes';
import type { IconComponent, Tone } from '../../ui';

type OpenSubject = (navigation: StackNavigation, subjectId: string) => void;

interface NotificationPresentation {
  icon: IconComponent;
  tone: Tone;
  open: OpenSubject;
}

const openMore: OpenSubject = (navigation) => navigation.popTo('Tabs', { screen: 'More' });
const openSessions: OpenSubject = (navigation) => navigation.navigate('Sessions');
const openLinkedPlans: OpenSubject = (navigation) => navigation.navigate('LinkedPlans');
const openClaim: OpenSubject = (navigation, claimId) => navigation.navigate('ClaimDetail', { claimId });
const openDeposit: OpenSubject = (navigation, planId) => navigation.navigate('DirectDeposit', { planId });
const openBeneficiaries: OpenSubject = (navigation, planId) => navigation.navigate('Beneficiaries', { planId });
const openTransaction: OpenSubject = (navigation, transactionId) =>
  navigation.navigate('TransactionDetail', { transactionId });
const openMandate: OpenSubject = (navigation, mandateId) => navigation.navigate('Mandate', { mandateId });

/** How each kind looks and where it leads. Its title is `notifications.kinds` in the translations. */
export const NOTIFICATION_PRESENTATIONS: Record<NotificationKind, NotificationPresentation> = {
  biometricsEnabled: { icon: FingerprintPattern, tone: 'neutral', open: openSessions },
  biometricsDisabled: { icon: FingerprintPattern, tone: 'neutral', open: openMore },
  passwordChanged: { icon: KeyRound, tone: 'neutral', open: openSessions },
  emailChanged: { icon: AtSign, tone: 'neutral', open: openMore },
  sessionRevoked: { icon: Smartphone, tone: 'neutral', open: openSessions },
  dataExported: { icon: Download, tone: 'neutral', open: openSessions },
  planUnlinked: { icon: Unlink, tone: 'neutral', open: openLinkedPlans },

  claimPaid: { icon: CircleCheck, tone: 'success', open: openClaim },
  claimRejected: { icon: CircleX, tone: 'error', open: openClaim },
  claimDocumentsRequested: { icon: Paperclip, tone: 'warning', open: openClaim },

  depositAccountChanged: { icon: Landmark, tone: 'neutral', open: openDeposit },
  depositAccountRequired: { icon: Landmark, tone: 'warning', open: openDeposit },
  payoutReturned: { icon: Landmark, tone: 'error', open: openDeposit },

  beneficiariesChanged: { icon: Users, tone: 'savings', open: openBeneficiaries },
  contributionFailed: { icon: CircleX, tone: 'error', open: openTransaction },
  mandateActivated: { icon: Landmark, tone: 'success', open: openMandate },
  mandateCancelled: { icon: Landmark, tone: 'neutral', open: openMandate },
  mandateFailed: { icon: Landmark, tone: 'error', open: openMandate },
};

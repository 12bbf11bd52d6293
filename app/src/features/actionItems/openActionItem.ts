import type { ActionItem } from '@tandem/core';
import type { StackNavigation } from '../../navigation/routes';

/** Opens the screen that completes `item`, prefilled. */
export function openActionItem(navigation: StackNavigation, item: ActionItem): void {
  const { planId } = item;
  switch (item.kind) {
    case 'hsaRemainder':
    case 'documentsRequested':
    case 'refusedDraft':
    case 'waitingDraft':
      navigation.navigate('ClaimDetail', { claimId: item.claimId });
      break;
    case 'hsaExpiring':
    case 'hsaRunOutEnding':
      navigation.navigate('NewClaim', { planId, prefill: { type: 'hsa' } });
      break;
    case 'unfinishedClaim':
      navigation.navigate('NewClaim', { planId });
      break;
    case 'benefitExpiring':
      navigation.navigate('Coverage', { planId, patientId: item.patientId });
      break;
    case 'depositAccountMissing':
      navigation.navigate('EditDepositAccount', { planId });
      break;
    case 'unclaimedMatch':
      navigation.navigate('ContributionRate', { planId, ratePct: item.ratePct });
      break;
    case 'unfinishedEnrolment':
      navigation.navigate('Enrolment', { planId });
      break;
    case 'rrspDeadline':
      navigation.navigate('Contribute', { planId, accountId: item.accountId });
      break;
  }
}

import type { ActionItem } from '@tandem/core';
import type { StackNavigation } from '../../navigation/routes';

/** Opens the screen that completes `item`, prefilled. */
export function openActionItem(navigation: StackNavigation, item: ActionItem): void {
  const { planId } = item;
  switch (item.kind) {
    case 'hsaRemainder':
    case 'documentsRequested':
    case 'unsentDraft':
      return navigation.navigate('ClaimDetail', { claimId: item.claimId });
    case 'hsaExpiring':
    case 'hsaRunOutEnding':
      return navigation.navigate('NewClaim', { planId, prefill: { type: 'hsa' } });
    case 'unfinishedClaim':
      return navigation.navigate('NewClaim', { planId });
    case 'benefitExpiring':
      return navigation.navigate('Coverage', { planId, patientId: item.patientId });
    case 'depositAccountMissing':
      return navigation.navigate('EditDepositAccount', { planId });
    case 'unclaimedMatch':
      return navigation.navigate('ContributionRate', { planId, ratePct: item.ratePct });
    case 'unfinishedEnrolment':
      return navigation.navigate('Enrolment', { planId });
    case 'rrspDeadline':
      return navigation.navigate('Contribute', { planId, accountId: item.accountId });
  }
}

import type { InsurancePlan } from '@tandem/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { ListRow } from '../../ui';
import { getServiceIcon, getClaimBadge } from './claimLabels';
import type { ListedClaim } from './mergeOutbox';
import { UploadProgress } from './UploadProgress';
import { useClaimCaption } from './useClaimCaption';

interface ClaimRowProps {
  plan: InsurancePlan;
  claim: ListedClaim;
}

/** Opens its claim or draft. The amount is what was paid, and until then what was claimed. */
export function ClaimRow({ plan, claim }: ClaimRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatAmount } = useFormat();
  const navigation = useStackNavigation();
  const caption = useClaimCaption(plan, claim);

  return (
    <ListRow
      icon={getServiceIcon(claim)}
      title={claim.providerName}
      subtitle={caption}
      value={formatAmount(claim.paidCents ?? claim.amountCents)}
      badge={getClaimBadge(t, claim)}
      onPress={() => navigation.push('ClaimDetail', { claimId: claim.id })}
    >
      {claim.isDraft && <UploadProgress entryId={claim.id} />}
    </ListRow>
  );
}

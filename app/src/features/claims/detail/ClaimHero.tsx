import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../i18n/useFormat';
import { HeroAmount } from '../../../ui';
import { getClaimBadge } from '../claimLabels';
import { useClaimCaption } from '../useClaimCaption';
import type { ClaimDetail } from './useClaimDetailQuery';

export function ClaimHero({ plan, claim }: ClaimDetail): ReactElement {
  const { t } = useTranslation();
  const { formatAmount } = useFormat();
  const caption = useClaimCaption(plan, claim);

  return (
    <HeroAmount
      badge={{ ...getClaimBadge(t, claim), icon: claim.status === 'Paid' ? Check : undefined }}
      amount={formatAmount(claim.paidCents ?? claim.amountCents)}
      captionBelow={`${claim.providerName} · ${caption}`}
    />
  );
}

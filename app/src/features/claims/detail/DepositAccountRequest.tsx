import Landmark from 'lucide-react-native/icons/landmark';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../i18n/useFormat';
import { useStackNavigation } from '../../../navigation/useStackNavigation';
import { Banner } from '../../../ui';
import type { ClaimDetail } from './useClaimDetailQuery';

/** Shown while the claim's payment waits for a bank account. */
export function DepositAccountRequest({ plan, claim, record }: ClaimDetail): ReactElement | null {
  const { t } = useTranslation();
  const { formatAmount } = useFormat();
  const navigation = useStackNavigation();
  const isWaiting = record?.payout?.status === 'Pending' && plan.depositAccount === null;
  if (!isWaiting || !plan.features.includes('directDeposit')) {
    return null;
  }

  return (
    <Banner
      tone="warning"
      icon={Landmark}
      message={t('claimDetail.depositAccountMissing', { amount: formatAmount(claim.paidCents ?? 0) })}
      action={{
        label: t('deposits.add'),
        onPress: () => navigation.navigate('EditDepositAccount', { planId: plan.id }),
      }}
    />
  );
}

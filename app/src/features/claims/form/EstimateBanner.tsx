import Calculator from 'lucide-react-native/icons/calculator';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '../../../api/ErrorBanner';
import { useFormat } from '../../../i18n/useFormat';
import { Banner, type Action } from '../../../ui';
import { estimateClaim } from '../estimateClaim';
import type { ClaimFieldProps } from './claimFormSchema';
import { useExpenseCheck } from './useExpenseCheck';

/** Says what the member should get back, or why the plan refuses the expense. */
export function EstimateBanner({ form, plan }: ClaimFieldProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatAmount, formatAmountText } = useFormat();
  const { violation, expense } = useExpenseCheck({ form, plan });

  function buildClaimBalanceAction(remainingCents: number): Action {
    return {
      label: t('claimForm.claimInstead', { amount: formatAmount(remainingCents) }),
      onPress: () => form.setValue('amount', formatAmountText(remainingCents), { shouldValidate: true }),
    };
  }

  if (violation) {
    const { remainingCents } = violation;
    return (
      <ErrorBanner error={violation} action={remainingCents ? buildClaimBalanceAction(remainingCents) : undefined} />
    );
  }
  if (!expense) {
    return null;
  }
  const { paidCents } = estimateClaim(plan, expense);
  const amount = formatAmount(paidCents);
  return paidCents === 0 ? (
    <Banner tone="warning" icon={Calculator} message={t('claimForm.estimateZero')} />
  ) : (
    <Banner tone="success" icon={Calculator} message={t('claimForm.estimate', { amount })} boldPart={amount} />
  );
}

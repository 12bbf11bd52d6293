import { findContributionLimitWarning, findRrspDeadline, type SavingsAccount, type SavingsPlan } from '@tandem/core';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { Banner } from '../../ui';
import { useHomeQuery, usePlanToday } from '../plans/queries';

interface ContributionAdviceProps {
  plan: SavingsPlan;
  account: SavingsAccount;
  amountCents: number;
}

/** Warns about the year's limit or, within it, mentions the RRSP deadline. */
export function ContributionAdvice({ plan, account, amountCents }: ContributionAdviceProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatLongDate, formatShortAmount } = useFormat();
  const memberAccounts = useHomeQuery().data?.savingsPlans.flatMap(({ accounts }) => accounts) ?? [];
  const limitWarning = findContributionLimitWarning(account, memberAccounts, amountCents);
  const rrspDeadline = findRrspDeadline(usePlanToday(plan));

  if (limitWarning) {
    const excess = formatShortAmount(limitWarning.excessCents);
    const message = t('contributions.limitWarning', {
      excess,
      year: limitWarning.year,
      type: t(`savings.accountTypes.${account.type}`),
      limit: formatShortAmount(limitWarning.limitCents),
    });
    return <Banner tone="warning" message={message} boldPart={excess} />;
  }
  if (account.type === 'RRSP' && rrspDeadline) {
    const deadline = formatLongDate(rrspDeadline.deadline);
    const message = t('contributions.rrspDeadline', { deadline, taxYear: rrspDeadline.taxYear });
    return <Banner tone="savings" icon={CalendarClock} message={message} boldPart={deadline} />;
  }
  return null;
}

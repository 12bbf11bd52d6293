import type { SavingsPlan } from '@tandem/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { Banner } from '../../ui';
import { useHasPlanEnded } from './useHasPlanEnded';

/** Explains a plan that has ended or that has received no money yet. */
export function SavingsNotice({ plan }: { plan: SavingsPlan }): ReactElement | null {
  const { t } = useTranslation();
  const { formatLongDate } = useFormat();
  const hasEnded = useHasPlanEnded(plan);

  if (hasEnded && plan.endsOn !== null) {
    const lead = t('savings.ended', { date: formatLongDate(plan.endsOn) });
    return <Banner tone="info" lead={lead} message={t('savings.endedMessage')} />;
  }
  return plan.recentTransactions.length === 0 ? <Banner tone="info" message={t('savings.noBalance')} /> : null;
}

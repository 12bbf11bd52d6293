import { findClaimDeadline, type InsurancePlan, type IsoDate } from '@tandem/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { Banner } from '../../ui';

/** Explains a plan whose coverage has not started or has ended. */
export function CoveragePeriodBanner({ plan, today }: { plan: InsurancePlan; today: IsoDate }): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const claimDeadline = findClaimDeadline(plan);

  if (today < plan.startsOn) {
    return <Banner tone="info" message={t('insurance.startsOn', { date: formatDate(plan.startsOn) })} />;
  }
  if (plan.endsOn === null || claimDeadline === undefined || today <= plan.endsOn) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      lead={t('insurance.ended', { date: formatDate(plan.endsOn) })}
      message={
        today <= claimDeadline ? t('insurance.runOut', { date: formatDate(claimDeadline) }) : t('insurance.runOutEnded')
      }
    />
  );
}

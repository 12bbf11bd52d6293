import {
  formatAddressLines,
  listEnrolmentSteps,
  type Enrolment,
  type EnrolmentStep,
  type SavingsPlan,
} from '@tandem/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { useLanguage } from '../../i18n/useLanguage';
import { ListRow, RowGroup } from '../../ui';
import { useRateDescription } from '../contributionRate/useRateDescription';

interface EnrolmentSummaryProps {
  plan: SavingsPlan;
  enrolment: Enrolment;
  onEdit: (step: EnrolmentStep) => void;
}

export function EnrolmentSummary({ plan, enrolment, onEdit }: EnrolmentSummaryProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { formatLongDate, formatMonthYear, formatPercent, formatShortAmount } = useFormat();
  const { personalInfo, goal, beneficiaries, allocation } = enrolment;
  const getFundName = (fundId: string): string => plan.funds.find(({ id }) => id === fundId)?.name[language] ?? fundId;

  const linesByStep = {
    personalInfo: personalInfo
      ? [
          personalInfo.legalName,
          formatLongDate(personalInfo.birthDate),
          t('enrolment.sinSummary', { sinLast3: personalInfo.sinLast3 }),
          ...formatAddressLines(personalInfo.address),
        ]
      : [],
    goal: goal
      ? [
          goal.name,
          t('goals.targetByDate', {
            target: formatShortAmount(goal.targetCents),
            date: formatMonthYear(goal.targetDate),
          }),
        ]
      : [t('enrolment.noGoal')],
    beneficiaries: beneficiaries?.length
      ? beneficiaries.map(({ name, sharePct }) => `${name} · ${formatPercent(sharePct)}`)
      : [t('beneficiaries.estate')],
    investments: (allocation ?? []).map(({ fundId, pct }) => `${getFundName(fundId)} · ${formatPercent(pct)}`),
    contributionRate: [useRateDescription(plan, enrolment.contributionRatePct ?? 0)],
  };

  return (
    <RowGroup>
      {listEnrolmentSteps(plan.features)
        .filter((step) => step !== 'confirm')
        .map((step) => (
          <ListRow
            key={step}
            title={t(`enrolment.sections.${step}`)}
            subtitle={linesByStep[step].join('\n')}
            actionLabel={t('common.edit')}
            onPress={() => onEdit(step)}
          />
        ))}
    </RowGroup>
  );
}

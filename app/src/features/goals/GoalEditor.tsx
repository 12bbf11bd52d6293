import { shiftDate, type IsoDate } from '@tandem/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountField, DateField, TextField } from '../../ui';
import type { GoalForm } from './useGoalForm';

const MAX_HORIZON_YEARS = 80;

export function GoalEditor({ form: { control }, today }: { form: GoalForm; today: IsoDate }): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      <TextField
        control={control}
        name="name"
        label={t('goals.name')}
        placeholder={t('goals.namePlaceholder')}
        autoComplete="off"
      />
      <AmountField control={control} name="targetCents" label={t('goals.target')} hint={t('goals.targetHint')} />
      <DateField
        control={control}
        name="targetDate"
        label={t('goals.date')}
        today={today}
        minDate={shiftDate(today, { days: 1 })}
        maxDate={shiftDate(today, { years: MAX_HORIZON_YEARS })}
        isYearFirst
      />
    </>
  );
}

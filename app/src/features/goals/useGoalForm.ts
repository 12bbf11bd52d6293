import {
  createAmountTextSchema,
  dateSchema,
  goalFieldsSchema,
  goalTargetSchema,
  isGoalDateAllowed,
  type GoalFields,
  type IsoDate,
} from '@tandem/core';
import type { UseFormReturn } from 'react-hook-form';
import * as v from 'valibot';
import { useSchemaForm } from '../../forms/useSchemaForm';
import { useFormat } from '../../i18n/useFormat';

export type GoalForm = UseFormReturn<Record<keyof GoalFields, string>, unknown, GoalFields>;

export function useGoalForm(savedGoal: GoalFields | undefined, today: IsoDate): GoalForm {
  const { locale, formatNumber } = useFormat();
  const schema = v.object({
    name: goalFieldsSchema.entries.name,
    targetCents: v.pipe(createAmountTextSchema(locale), goalTargetSchema),
    targetDate: v.pipe(
      dateSchema,
      v.check((date) => isGoalDateAllowed(date, today, savedGoal?.targetDate), 'date_not_in_future'),
    ),
  });

  return useSchemaForm(schema, {
    name: savedGoal?.name ?? '',
    targetCents: savedGoal ? formatNumber(savedGoal.targetCents / 100) : '',
    targetDate: savedGoal?.targetDate ?? '',
  });
}

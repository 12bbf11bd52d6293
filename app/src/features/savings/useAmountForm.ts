import { createAmountTextSchema, toFieldErrorCode, type FieldErrorCode } from '@tandem/core';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import * as v from 'valibot';
import { useSchemaForm } from '../../forms/useSchemaForm';
import { useFormat } from '../../i18n/useFormat';

interface AmountForm {
  form: UseFormReturn<{ amount: string }, unknown, { amount: number }>;
  /** `undefined` while the field is empty or invalid. */
  amountCents: number | undefined;
  /** Follows each keystroke, whereas the form's own error waits for a blur. */
  errorCode: FieldErrorCode | undefined;
}

/** A form whose one field is an amount within the limits of `centsSchema`. */
export function useAmountForm(centsSchema: v.GenericSchema<number>, initialCents?: number): AmountForm {
  const { locale, formatAmountText } = useFormat();
  const amountSchema = v.pipe(createAmountTextSchema(locale), centsSchema);
  const form = useSchemaForm(v.object({ amount: amountSchema }), {
    amount: initialCents === undefined ? '' : formatAmountText(initialCents),
  });
  const text = useWatch({ control: form.control, name: 'amount' });
  const result = v.safeParse(amountSchema, text);

  if (result.success) {
    return { form, amountCents: result.output, errorCode: undefined };
  }
  const errorCode = text === '' ? undefined : toFieldErrorCode(result.issues[0].message);
  return { form, amountCents: undefined, errorCode };
}

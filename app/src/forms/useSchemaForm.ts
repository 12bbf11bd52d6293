import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type * as v from 'valibot';
import { createSchemaResolver } from './createSchemaResolver';

/** A form that validates with `schema`: a field's error appears after blur and clears as the member corrects it. */
export function useSchemaForm<Input extends FieldValues, Output>(
  schema: v.GenericSchema<Input, Output>,
  defaultValues: DefaultValues<Input>,
): UseFormReturn<Input, unknown, Output> {
  return useForm({ resolver: createSchemaResolver(schema), defaultValues, mode: 'onTouched' });
}

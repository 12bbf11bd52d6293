import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import * as v from 'valibot';
import { useSchemaForm } from '../../src/forms/useSchemaForm';
import { Screen } from '../../src/ui';

interface TestFormProps {
  schema?: v.GenericSchema<string>;
  children: (field: { control: Control<{ value: string }>; name: 'value' }) => ReactElement;
}

/** A screen with a form of one field, validated on blur. */
export function TestForm({ schema = v.string(), children }: TestFormProps) {
  const { control } = useSchemaForm(v.object({ value: schema }), { value: '' });

  return <Screen header="none">{children({ control, name: 'value' })}</Screen>;
}

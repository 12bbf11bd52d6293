import { valibotResolver } from '@hookform/resolvers/valibot';
import type { ReactElement } from 'react';
import { useForm, type Control } from 'react-hook-form';
import * as v from 'valibot';
import { Screen } from '../../src/ui';

interface TestFormProps {
  schema?: v.GenericSchema<string>;
  children: (field: { control: Control<{ value: string }>; name: 'value' }) => ReactElement;
}

/** A screen with a form of one field, validated on blur. */
export function TestForm({ schema = v.string(), children }: TestFormProps) {
  const { control } = useForm({
    mode: 'onTouched',
    defaultValues: { value: '' },
    resolver: valibotResolver(v.object({ value: schema })),
  });

  return <Screen header="none">{children({ control, name: 'value' })}</Screen>;
}

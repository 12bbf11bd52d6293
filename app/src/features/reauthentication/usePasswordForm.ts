import { passwordSchema } from '@tandem/core';
import type { Control } from 'react-hook-form';
import * as v from 'valibot';
import type { AsyncAction } from '../../forms/useAsyncAction';
import { useFormSubmit } from '../../forms/useFormSubmit';
import { useSchemaForm } from '../../forms/useSchemaForm';
import { showIncorrectPassword } from './showIncorrectPassword';

const formSchema = v.object({ password: passwordSchema });

interface PasswordForm {
  control: Control<v.InferInput<typeof formSchema>>;
  submit: AsyncAction;
}

/** A form for the member's current password. A wrong one is an error on the field. */
export function usePasswordForm(submitPassword: (password: string) => Promise<unknown>): PasswordForm {
  const form = useSchemaForm(formSchema, { password: '' });
  const submit = useFormSubmit(form, ({ password }) =>
    submitPassword(password).catch((error: unknown) => showIncorrectPassword(error, form, 'password')),
  );
  return { control: form.control, submit };
}

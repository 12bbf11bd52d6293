import { MIN_PASSWORD_LENGTH } from '@tandem/core';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PasswordField, type TextFieldProps } from '../../ui';

export function NewPasswordField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
): ReactElement {
  const { t } = useTranslation();
  return <PasswordField isNew hint={t('auth.passwordHint', { minLength: MIN_PASSWORD_LENGTH })} {...props} />;
}

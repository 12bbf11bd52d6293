import { MIN_PASSWORD_LENGTH } from '@tandem/core';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { InputButton } from '../inputs/InputButton';
import { TextField, type TextFieldProps } from './TextField';

type PasswordFieldProps<Values extends FieldValues, Output> = TextFieldProps<Values, Output> & {
  /** Has the password manager suggest a password instead of filling the saved one. */
  isNew?: boolean;
};

export function PasswordField<Values extends FieldValues, Output>({
  isNew = false,
  ...props
}: PasswordFieldProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <TextField
      secureTextEntry={!isRevealed}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      passwordRules={isNew ? `minlength: ${MIN_PASSWORD_LENGTH};` : undefined}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <InputButton
          icon={isRevealed ? EyeOff : Eye}
          label={t(isRevealed ? 'controls.hidePassword' : 'controls.showPassword')}
          color="onSurfaceVariant"
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...props}
    />
  );
}

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type TextInputProps as NativeTextInputProps } from 'react-native';
import { Icon, type IconComponent } from '../primitives/Icon';
import { CONTROL_HEIGHT } from '../theme/metrics';
import { BareInput } from './BareInput';
import { FieldFrame } from './FieldFrame';
import { InputBox } from './InputBox';
import { useInputFocus, type InputFocusOptions } from './useInputFocus';

export interface TextInputProps extends Omit<NativeTextInputProps, keyof InputFocusOptions>, InputFocusOptions {
  label: string;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  hint?: string;
  errorText?: string;
  /** Draws the error border when a `Banner`, rather than `errorText`, explains the error. */
  isInvalid?: boolean;
  /** Formats `value` while the input is not focused; formatting during typing would move the caret. */
  formatText?: (text: string) => string;
  icon?: IconComponent;
  leading?: ReactNode;
  /** Text, or an `InputButton`. */
  trailing?: ReactNode;
}

export function TextInput({
  label,
  isLabelHidden = false,
  hint,
  errorText,
  isInvalid = false,
  value,
  formatText,
  icon,
  leading,
  trailing,
  style,
  ref,
  onFocus,
  onBlur,
  onSubmitEditing,
  ...input
}: TextInputProps): ReactElement {
  const { frameRef, inputRef, isFocused, focusProps } = useInputFocus({ ref, onFocus, onBlur, onSubmitEditing });

  return (
    <FieldFrame ref={frameRef} label={isLabelHidden ? undefined : label} hint={hint} errorText={errorText}>
      <InputBox isFocused={isFocused} isInvalid={isInvalid || Boolean(errorText)}>
        {icon && <Icon icon={icon} />}
        {leading}
        <BareInput
          ref={inputRef}
          aria-label={label}
          accessibilityHint={errorText ?? hint}
          value={formatText && !isFocused ? formatText(value ?? '') : value}
          style={[styles.input, style]}
          {...focusProps}
          {...input}
        />
        {trailing}
      </InputBox>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: { flex: 1, minHeight: CONTROL_HEIGHT },
});

import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { BareInput } from '../inputs/BareInput';
import { FieldFrame } from '../inputs/FieldFrame';
import { InputBox } from '../inputs/InputBox';
import { useInputFocus } from '../inputs/useInputFocus';
import { Text } from '../primitives/Text';
import { SPACING } from '../theme/metrics';
import { useField, type FieldProps } from './useField';

const CODE_LENGTH = 6;
const BOX_HEIGHT = 60;

interface CodeFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  label: string;
  autoFocus?: boolean;
  /** Called when the last digit is typed or a whole code is pasted. */
  onComplete?: () => unknown;
}

export function CodeField<Values extends FieldValues, Output>({
  label,
  autoFocus,
  onComplete,
  ...field
}: CodeFieldProps<Values, Output>): ReactElement {
  const { text, errorText, onChange, onBlur, handleRef } = useField(field);
  const { frameRef, inputRef, isFocused, focusProps } = useInputFocus({ ref: handleRef, onBlur });

  // The input has no maxLength, which would truncate a pasted "482-915" before its separator is removed.
  function changeText(typedText: string): void {
    const code = typedText.replace(/\D/g, '').slice(0, CODE_LENGTH);
    onChange(code);
    if (code.length === CODE_LENGTH && code !== text) {
      void onComplete?.();
    }
  }

  return (
    <FieldFrame ref={frameRef} label={label} errorText={errorText}>
      <View>
        <View aria-hidden style={styles.boxes}>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <InputBox
              key={index}
              isFocused={isFocused && index === Math.min(text.length, CODE_LENGTH - 1)}
              isInvalid={Boolean(errorText)}
              style={styles.box}
            >
              <Text variant="identifierSmall">{text[index]}</Text>
            </InputBox>
          ))}
        </View>
        <BareInput
          ref={inputRef}
          aria-label={label}
          accessibilityHint={errorText}
          value={text}
          onChangeText={changeText}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus={autoFocus}
          style={[StyleSheet.absoluteFill, styles.input]}
          {...focusProps}
        />
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: SPACING.sm },
  box: { flex: 1, justifyContent: 'center', minHeight: BOX_HEIGHT, paddingHorizontal: 0 },
  // iOS sends no touches to a view whose opacity is 0.01 or less. With caretHidden, Android offers no Paste.
  input: { minHeight: BOX_HEIGHT, opacity: 0.02, color: 'transparent' },
});

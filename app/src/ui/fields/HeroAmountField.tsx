import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useLanguage } from '../../i18n/useLanguage';
import { AutoWidthInput } from '../inputs/AutoWidthInput';
import { FieldFrame } from '../inputs/FieldFrame';
import { useInputFocus } from '../inputs/useInputFocus';
import { SPACING } from '../theme/metrics';
import { FONTS } from '../theme/typography';
import { useField, type FieldProps } from './useField';

const MAX_FONT_SIZE = 56;
const MAX_TEXT_LENGTH = 16;
/** The width of a digit, as a fraction of the font size. */
const DIGIT_WIDTH = 0.56;
/** The currency sign and its space. */
const SIGN_LENGTH = 2;

interface HeroAmountFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  /** For screen readers only. */
  label: string;
  /** Below the amount, such as the available balance. */
  hint?: string;
  /** Shows the amount in the error colour when a `Banner`, rather than `errorText`, explains the error. */
  isInvalid?: boolean;
  autoFocus?: boolean;
}

/** The large centred amount of a screen, typed in place. It holds text, like `AmountField`. */
export function HeroAmountField<Values extends FieldValues, Output>({
  label,
  hint,
  isInvalid = false,
  autoFocus,
  ...field
}: HeroAmountFieldProps<Values, Output>): ReactElement {
  const { text, errorText, onChange, onBlur, handleRef } = useField(field);
  const { frameRef, inputRef, focusProps } = useInputFocus({ ref: handleRef, onBlur });
  const isSignFirst = useLanguage() === 'en';
  const availableWidth = useWindowDimensions().width - 2 * SPACING.xl;
  const fontSize = Math.min(MAX_FONT_SIZE, availableWidth / ((text.length + SIGN_LENGTH) * DIGIT_WIDTH));

  return (
    <View style={styles.field}>
      <FieldFrame ref={frameRef} hint={hint} errorText={errorText} align="center">
        <AutoWidthInput
          ref={inputRef}
          aria-label={label}
          accessibilityHint={errorText ?? hint}
          value={text}
          onChangeText={(typedText) => onChange(typedText.replace('$', ''))}
          placeholder="0"
          prefix={isSignFirst ? '$' : ''}
          suffix={isSignFirst ? '' : '\u00A0$'}
          font={{ fontFamily: FONTS.serif, fontSize }}
          color={isInvalid || errorText ? 'error' : 'onSurface'}
          maxFontSizeMultiplier={1}
          maxLength={MAX_TEXT_LENGTH}
          inputMode="decimal"
          autoFocus={autoFocus}
          {...focusProps}
        />
      </FieldFrame>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { paddingBottom: SPACING.lg },
});

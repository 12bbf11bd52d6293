import { formatShortAmount, getLocale } from '@tandem/core';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useLanguage } from '../../i18n/useLanguage';
import { AutoWidthInput } from '../inputs/AutoWidthInput';
import { FieldFrame } from '../inputs/FieldFrame';
import { useInputFocus } from '../inputs/useInputFocus';
import { SPACING } from '../theme/metrics';
import { FONTS } from '../theme/typography';
import { formatTypedAmount } from './formatTypedAmount';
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
  autoFocus?: boolean;
}

/** The large centred amount of a screen, typed directly. It holds text, like `AmountField`. */
export function HeroAmountField<Values extends FieldValues, Output>({
  label,
  hint,
  autoFocus,
  ...field
}: HeroAmountFieldProps<Values, Output>): ReactElement {
  const { text, errorText, onChange, onBlur, handleRef } = useField(field);
  const { frameRef, inputRef, isFocused, focusProps } = useInputFocus({ ref: handleRef, onBlur });
  const language = useLanguage();
  const isSignFirst = language === 'en';
  // Separators that appeared during typing would move the caret.
  const shownText = isFocused ? text : formatTypedAmount(text, getLocale(language), formatShortAmount);
  const availableWidth = useWindowDimensions().width - 2 * SPACING.xl;
  const fontSize = Math.min(MAX_FONT_SIZE, availableWidth / ((shownText.length + SIGN_LENGTH) * DIGIT_WIDTH));

  return (
    <View style={styles.field}>
      <FieldFrame ref={frameRef} hint={hint} errorText={errorText} align="center">
        <AutoWidthInput
          ref={inputRef}
          aria-label={label}
          accessibilityHint={errorText ?? hint}
          value={shownText}
          onChangeText={(typedText) => onChange(typedText.replace('$', ''))}
          placeholder="0"
          prefix={isSignFirst ? '$' : ''}
          suffix={isSignFirst ? '' : '\u00A0$'}
          font={{ fontFamily: FONTS.serif, fontSize }}
          color={errorText ? 'error' : 'onSurface'}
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

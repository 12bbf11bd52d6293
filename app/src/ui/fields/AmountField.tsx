import { formatAmount, getLocale } from '@tandem/core';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useLanguage } from '../../i18n/useLanguage';
import { InputText } from '../inputs/InputText';
import { SPACING } from '../theme/metrics';
import { FONTS } from '../theme/typography';
import { formatTypedAmount } from './formatTypedAmount';
import { TextField, type TextFieldProps } from './TextField';

/** Holds the text as typed. `createAmountTextSchema` converts it to cents. */
export function AmountField<Values extends FieldValues, Output>(props: TextFieldProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const isSignFirst = language === 'en';
  const sign = <InputText text="$" style={[styles.input, isSignFirst && styles.leadingSign]} />;

  return (
    <TextField
      inputMode="decimal"
      placeholder={t('controls.amountPlaceholder')}
      leading={isSignFirst && sign}
      trailing={!isSignFirst && sign}
      formatText={(text) => formatTypedAmount(text, getLocale(language), formatAmount)}
      style={styles.input}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: { fontFamily: FONTS.semiBold },
  leadingSign: { marginRight: -SPACING.sm },
});

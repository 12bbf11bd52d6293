import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { getMaxFontScale, INPUT_FONT } from '../theme/typography';
import { useTheme } from '../theme/useTheme';

export interface BareInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** The platform's text input in the theme's font and colours, with no box. */
export function BareInput({ style, ...props }: BareInputProps): ReactElement {
  const { t } = useTranslation();
  const { colors, dark } = useTheme();

  return (
    <TextInput
      placeholderTextColor={colors.onSurfaceVariant}
      cursorColor={colors.primary}
      selectionHandleColor={colors.primary}
      // iOS draws the caret in selectionColor and a translucent highlight; Android draws an opaque highlight.
      selectionColor={Platform.OS === 'ios' ? colors.primary : colors.primaryContainer}
      keyboardAppearance={dark ? 'dark' : 'light'}
      // The return key of an iOS number pad. Its default label is in English only.
      inputAccessoryViewButtonLabel={t('controls.numberPadReturn')}
      maxFontSizeMultiplier={getMaxFontScale('body')}
      style={[styles.input, { color: colors.onSurface }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: { ...INPUT_FONT, minWidth: 0, padding: 0, outlineStyle: 'solid', outlineWidth: 0 },
});

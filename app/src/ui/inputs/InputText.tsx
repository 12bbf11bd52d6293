import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import type { ColorName } from '../theme/colors';
import { getMaxFontScale, INPUT_FONT } from '../theme/typography';
import { useTheme } from '../theme/useTheme';

interface InputTextProps extends Pick<TextProps, 'style' | 'onLayout' | 'maxFontSizeMultiplier'> {
  text: string | undefined;
  color?: ColorName;
}

/** Decorative text on the same baseline as a `BareInput` beside it, such as a currency sign. */
export function InputText({ text, color = 'onSurface', style, ...props }: InputTextProps): ReactElement {
  const { colors } = useTheme();

  return (
    <Text
      aria-hidden
      maxFontSizeMultiplier={getMaxFontScale('body')}
      style={[INPUT_FONT, { color: colors[color] }, style]}
      {...props}
    >
      {text}
    </Text>
  );
}

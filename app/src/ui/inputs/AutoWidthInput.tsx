import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../theme/colors';
import { MIN_TOUCH_TARGET, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import { BareInput, type BareInputProps } from './BareInput';
import { InputText } from './InputText';

interface AutoWidthInputProps extends Omit<BareInputProps, 'style'> {
  value: string;
  prefix?: string;
  suffix?: string;
  font: { fontFamily: string; fontSize: number };
  maxFontSizeMultiplier: number;
  color?: ColorName;
}

/** An input that is centred with its prefix and suffix, and that takes touches over its whole area. */
export function AutoWidthInput({
  prefix,
  suffix,
  font,
  color = 'onSurface',
  ...input
}: AutoWidthInputProps): ReactElement {
  const { colors } = useTheme();
  const [textX, setTextX] = useState(0);
  const { value, placeholder, maxFontSizeMultiplier } = input;
  const affixProps = { color: value === '' ? 'onSurfaceVariant' : color, style: font, maxFontSizeMultiplier };

  // An invisible copy of the text takes part in the layout, and the input's text starts where that copy does.
  return (
    <View style={styles.frame}>
      <InputText text={prefix} {...affixProps} />
      <InputText
        text={value === '' ? placeholder : value}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        onLayout={(event) => setTextX(event.nativeEvent.layout.x)}
        style={[font, styles.copy]}
      />
      <InputText text={suffix} {...affixProps} />
      <BareInput
        {...input}
        style={[StyleSheet.absoluteFill, styles.input, font, { color: colors[color], paddingLeft: textX }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 52,
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: SPACING.xs,
  },
  copy: { opacity: 0 },
  input: { minHeight: MIN_TOUCH_TARGET, width: '100%' },
});

import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type TextStyle } from 'react-native';
import { Text } from '../primitives/Text';
import { MIN_TOUCH_TARGET } from '../theme/metrics';
import { BareInput, type BareInputProps } from './BareInput';
import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/useTheme';

interface AutoWidthInputProps extends Omit<BareInputProps, 'style'> {
  value: string;
  prefix?: string;
  suffix?: string;
  textStyle: Pick<TextStyle, 'fontFamily' | 'fontSize' | 'lineHeight'>;
  color?: ColorName;
}

/** An input that is centred with its prefix and suffix, and that takes touches over its whole area. */
export function AutoWidthInput({
  prefix = '',
  suffix = '',
  textStyle,
  color = 'onSurface',
  ...input
}: AutoWidthInputProps): ReactElement {
  const { colors } = useTheme();
  const [textX, setTextX] = useState(0);
  const { fontFamily, fontSize } = textStyle;
  const textProps = { maxFontSizeMultiplier: input.maxFontSizeMultiplier, numberOfLines: 1 };
  const font = { fontFamily, fontSize, lineHeight: undefined };
  const affixColor = input.value === '' ? 'onSurfaceVariant' : color;

  // An invisible copy of the text takes part in the layout, and the input's text starts where that copy does.
  return (
    <View style={styles.frame}>
      <View aria-hidden style={styles.line}>
        <Text {...textProps} color={affixColor} style={font}>
          {prefix}
        </Text>
        <Text {...textProps} onLayout={(event) => setTextX(event.nativeEvent.layout.x)} style={[font, styles.copy]}>
          {input.value === '' ? input.placeholder : input.value}
        </Text>
        <Text {...textProps} color={affixColor} style={font}>
          {suffix}
        </Text>
      </View>
      <BareInput
        {...input}
        style={[
          StyleSheet.absoluteFill,
          styles.input,
          { fontFamily, fontSize, color: colors[color], paddingLeft: textX },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { minWidth: 52, minHeight: MIN_TOUCH_TARGET, justifyContent: 'center' },
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', paddingHorizontal: 4 },
  copy: { opacity: 0 },
  input: { minWidth: MIN_TOUCH_TARGET, minHeight: MIN_TOUCH_TARGET, width: '100%' },
});

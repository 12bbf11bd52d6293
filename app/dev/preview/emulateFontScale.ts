import type { ReactNode } from 'react';
import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';

type ScalableProps = Pick<TextProps, 'style' | 'allowFontScaling' | 'maxFontSizeMultiplier'>;

interface ForwardRefComponent {
  render: (props: ScalableProps, ref: unknown) => ReactNode;
}

function scaleTextProps(props: ScalableProps, fontScale: number): ScalableProps {
  const { style, allowFontScaling = true, maxFontSizeMultiplier } = props;
  if (!allowFontScaling) {
    return props;
  }
  // As on a phone, a maxFontSizeMultiplier of 0 means no maximum.
  const multiplier = Math.min(fontScale, maxFontSizeMultiplier || Infinity);
  const { fontSize, lineHeight } = StyleSheet.flatten([style]);
  const scaledStyle = {
    fontSize: fontSize && fontSize * multiplier,
    lineHeight: lineHeight && lineHeight * multiplier,
  };
  return { ...props, style: [style, scaledStyle] };
}

/** Applies the phone's text size setting, which react-native-web ignores. Call it before the first render. */
export function emulateFontScale(fontScale: number): void {
  const getDimensions = Dimensions.get.bind(Dimensions);
  Dimensions.get = (dimension) => Object.assign(getDimensions(dimension), { fontScale });

  // In react-native-web, both components are forwardRef objects.
  for (const component of [Text, TextInput] as unknown as ForwardRefComponent[]) {
    const { render } = component;
    component.render = (props, ref) => render(scaleTextProps(props, fontScale), ref);
  }
}

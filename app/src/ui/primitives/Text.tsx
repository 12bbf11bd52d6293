import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import type { ColorName } from '../theme/colors';
import { FONTS, getMaxFontScale, TEXT_STYLES, type TextVariant } from '../theme/typography';
import { useTheme } from '../theme/useTheme';

const HEADING_VARIANTS: TextVariant[] = ['title', 'titleSmall', 'sectionTitle', 'headerTitle'];
const MUTED_VARIANTS: TextVariant[] = ['secondary', 'caption'];

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  /** Defaults to `onSurfaceVariant` for `secondary` and `caption`, and to `onSurface` otherwise. */
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  /** Gives every digit the same width, for amounts in a column. */
  isTabular?: boolean;
  /** A substring of `children` whose first occurrence is bold. Nothing in the text is parsed as markup. */
  boldPart?: string;
  /** Defaults to `color`. */
  boldColor?: ColorName;
}

export function Text({
  variant = 'body',
  color,
  align,
  isTabular = false,
  boldPart,
  boldColor,
  style,
  children,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const textColor = color ?? (MUTED_VARIANTS.includes(variant) ? 'onSurfaceVariant' : 'onSurface');

  return (
    <NativeText
      role={HEADING_VARIANTS.includes(variant) ? 'heading' : undefined}
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[TEXT_STYLES[variant], { color: colors[textColor], textAlign: align }, isTabular && styles.tabular, style]}
      {...props}
    >
      {boldPart ? renderBoldPart(children, boldPart, colors[boldColor ?? textColor]) : children}
    </NativeText>
  );
}

function renderBoldPart(text: ReactNode, boldPart: string, color: string): ReactNode {
  if (typeof text !== 'string' || !text.includes(boldPart)) {
    return text;
  }
  const startIndex = text.indexOf(boldPart);
  return (
    <>
      {text.slice(0, startIndex)}
      <NativeText style={[styles.bold, { color }]}>{boldPart}</NativeText>
      {text.slice(startIndex + boldPart.length)}
    </>
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
  bold: { fontFamily: FONTS.semiBold },
});

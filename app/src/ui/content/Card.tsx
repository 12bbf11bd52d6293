import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Pressable, type PressHandler } from '../primitives/Pressable';
import { RADIUS, SPACING, type SpacingName } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';

export interface CardProps {
  gap?: SpacingName;
  padding?: SpacingName;
  /** Makes the whole card a button. */
  onPress?: PressHandler;
  /** Replaces the card's text as the button's label. */
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ gap = 'md', padding = 'lg', onPress, style, ...props }: CardProps): ReactElement {
  const { colors } = useTheme();
  const cardStyle = [
    styles.card,
    { gap: SPACING[gap], padding: SPACING[padding], backgroundColor: colors.surface },
    style,
  ];

  return onPress ? <Pressable onPress={onPress} style={cardStyle} {...props} /> : <View style={cardStyle} {...props} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card },
});

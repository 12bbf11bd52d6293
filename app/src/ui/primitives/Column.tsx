import type { ReactElement } from 'react';
import { StyleSheet, View, type FlexStyle, type ViewProps } from 'react-native';
import { SPACING, type SpacingName } from '../theme/metrics';

export interface FlexProps extends ViewProps {
  gap?: SpacingName | 'none';
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the remaining space of its parent. */
  isFlexible?: boolean;
}

export function Column({ gap = 'md', align, justify, isFlexible = false, style, ...props }: FlexProps): ReactElement {
  const layout = { gap: gap === 'none' ? 0 : SPACING[gap], alignItems: align, justifyContent: justify };

  return <View style={[layout, isFlexible && styles.flexible, style]} {...props} />;
}

const styles = StyleSheet.create({
  flexible: { flexGrow: 1, flexShrink: 1 },
});

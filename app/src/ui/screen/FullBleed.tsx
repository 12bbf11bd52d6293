import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACING } from '../theme/metrics';

/** Extends its children over the page margins, as for a chart. */
export function FullBleed({ style, ...props }: ViewProps): ReactElement {
  return <View style={[styles.fullBleed, style]} {...props} />;
}

const styles = StyleSheet.create({
  fullBleed: { marginHorizontal: -SPACING.xl },
});

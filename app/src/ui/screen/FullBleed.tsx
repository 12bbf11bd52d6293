import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/metrics';

/** Extends its children over the page margins, as for a chart. */
export function FullBleed({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.fullBleed}>{children}</View>;
}

const styles = StyleSheet.create({
  fullBleed: { marginHorizontal: -SPACING.xl },
});

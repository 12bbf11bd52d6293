import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/metrics';

interface FooterProps {
  /** Added to the footer's own bottom padding. */
  bottomInset: number;
  children: ReactNode;
}

export function Footer({ bottomInset, children }: FooterProps): ReactElement {
  return <View style={[styles.footer, { paddingBottom: SPACING.md + bottomInset }]}>{children}</View>;
}

const styles = StyleSheet.create({
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.xl, paddingTop: SPACING.sm },
});

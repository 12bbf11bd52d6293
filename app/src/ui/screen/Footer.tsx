import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { SPACING } from '../theme/metrics';

const MAX_WINDOW_FRACTION = 0.45;

interface FooterProps {
  /** Added to the footer's own bottom padding. */
  bottomInset: number;
  children: ReactNode;
}

/** Scrolls only when large text would otherwise leave no room for the content above it. */
export function Footer({ bottomInset, children }: FooterProps): ReactElement {
  const maxHeight = useWindowDimensions().height * MAX_WINDOW_FRACTION;

  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="always"
      style={[styles.footer, { maxHeight }]}
      contentContainerStyle={[styles.content, { paddingBottom: SPACING.md + bottomInset }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  footer: { flexGrow: 0, flexShrink: 0 },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.xl, paddingTop: SPACING.sm },
});

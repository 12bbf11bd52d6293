import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from '../primitives/Divider';
import { Text } from '../primitives/Text';
import { RADIUS, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';

interface ListCellProps {
  sectionTitle: string | undefined;
  /** Within the section, like `isLast`. */
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's slice of a section's card. */
export function ListCell({ sectionTitle, isFirst, isLast, children }: ListCellProps): ReactElement {
  const { colors } = useTheme();

  return (
    <View>
      {isFirst && sectionTitle !== undefined && (
        <Text role="heading" variant="secondaryStrong" color="onSurfaceVariant" style={styles.title}>
          {sectionTitle}
        </Text>
      )}
      <View style={[styles.cell, { backgroundColor: colors.surface }, isFirst && styles.first, isLast && styles.last]}>
        {!isFirst && <Divider />}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { marginBottom: SPACING.md },
  cell: { paddingHorizontal: SPACING.lg },
  first: { paddingTop: SPACING.xxs, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: {
    marginBottom: SPACING.md,
    paddingBottom: SPACING.xxs,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
});

import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from '../primitives/Divider';
import { RADIUS, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';

/** A card with a divider between its direct children. Renders nothing when it has none. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement | null {
  const { colors } = useTheme();
  const rows = Children.toArray(children).filter(isValidElement);
  if (rows.length === 0) {
    return null;
  }

  return (
    <View style={[styles.group, { backgroundColor: colors.surface }]}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xxs, borderRadius: RADIUS.card },
});

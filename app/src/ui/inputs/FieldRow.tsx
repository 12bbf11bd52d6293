import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Column } from '../primitives/Column';

const MIN_TWO_COLUMN_WIDTH = 350;

/** Fields side by side, stacked on a narrow phone or with large text. */
export function FieldRow({ children }: { children: ReactNode }): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const hasColumns = width / fontScale >= MIN_TWO_COLUMN_WIDTH;

  return (
    <Column style={hasColumns && styles.row}>
      {Children.map(children, (child) => child && <View style={hasColumns && styles.cell}>{child}</View>)}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', columnGap: 10 },
  cell: { flex: 1 },
});

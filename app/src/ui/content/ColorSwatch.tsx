import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/useTheme';

/** The legend key of a bar segment or a chart line. */
export function ColorSwatch({ color }: { color: ColorName }): ReactElement {
  const { colors } = useTheme();

  return <View style={[styles.swatch, { backgroundColor: colors[color] }]} />;
}

const styles = StyleSheet.create({
  swatch: { width: 10, height: 10, borderRadius: 3 },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconComponent } from '../primitives/Icon';
import { RADIUS } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';

const CIRCLE_SIZE = 116;

/** Two overlapping circles, for insurance and savings, behind an icon. */
export function Illustration({ icon }: { icon: IconComponent }): ReactElement {
  const { colors } = useTheme();

  return (
    <View style={styles.illustration}>
      <View style={[styles.circle, styles.left, { backgroundColor: colors.primaryContainer }]} />
      <View style={[styles.circle, styles.right, { backgroundColor: colors.savingsContainer }]} />
      <View style={[styles.tile, { backgroundColor: colors.primary }]}>
        <Icon icon={icon} size={32} color="onPrimary" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: {
    width: 170,
    height: CIRCLE_SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: { position: 'absolute', top: 0, width: CIRCLE_SIZE, height: CIRCLE_SIZE, borderRadius: RADIUS.full },
  left: { left: 0 },
  right: { right: 0, opacity: 0.9 },
  tile: { width: 68, height: 68, alignItems: 'center', justifyContent: 'center', borderRadius: 24 },
});

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../primitives/useAnnouncement';
import { RADIUS, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';

export interface Step {
  /** Starts at 1. */
  current: number;
  total: number;
}

export function StepProgress({ current, total }: Step): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const label = t('common.stepOf', { current, total });
  // The steps of a flow can share one route, and a screen reader announces only a change of route.
  useAnnouncement(label);

  return (
    <View accessible role="progressbar" aria-label={label} style={styles.steps}>
      {Array.from({ length: total }, (_, index) => (
        <View
          key={index}
          style={[styles.step, { backgroundColor: index < current ? colors.primary : colors.outlineVariant }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: 'row', gap: SPACING.xs, marginHorizontal: SPACING.xl, marginBottom: SPACING.md },
  step: { flex: 1, height: 4, borderRadius: RADIUS.full },
});

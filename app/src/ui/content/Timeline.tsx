import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconComponent } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import type { ColorName } from '../theme/colors';
import { RADIUS, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';

type StepState = 'done' | 'current' | 'upcoming' | 'failed' | 'cancelled';

export interface TimelineStep {
  title: string;
  state: StepState;
  /** At the end of the line, such as a date. */
  detail?: string;
  description?: string;
}

const MARKERS: Record<StepState, { color: ColorName; icon?: IconComponent }> = {
  done: { color: 'primary', icon: Check },
  current: { color: 'primary' },
  upcoming: { color: 'outlineVariant' },
  failed: { color: 'error', icon: X },
  cancelled: { color: 'onSurfaceVariant', icon: X },
};

/** Belongs in a `Card`. */
export function Timeline({ steps }: { steps: TimelineStep[] }): ReactElement {
  return (
    <View>
      {steps.map((step, index) => (
        <TimelineRow key={index} step={step} nextState={steps[index + 1]?.state} />
      ))}
    </View>
  );
}

function TimelineRow({ step, nextState }: { step: TimelineStep; nextState: StepState | undefined }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { title, state, detail, description } = step;
  const { color, icon } = MARKERS[state];
  const label = [title, t(`controls.stepStates.${state}`), detail, description].filter(Boolean).join(', ');

  return (
    <View accessible aria-label={label} style={styles.row}>
      <View style={styles.rail}>
        <View style={[styles.marker, { borderColor: colors[color] }, icon && { backgroundColor: colors[color] }]}>
          {icon && <Icon icon={icon} size={13} color="onPrimary" strokeWidth={3} />}
          {state === 'current' && <View style={[styles.dot, { backgroundColor: colors[color] }]} />}
        </View>
        {nextState && (
          <View
            style={[
              styles.line,
              { backgroundColor: nextState === 'upcoming' ? colors.outlineVariant : colors.primary },
            ]}
          />
        )}
      </View>
      <View style={[styles.content, nextState && styles.spaced]}>
        <View style={styles.heading}>
          <Text
            variant="bodyStrong"
            color={state === 'upcoming' ? 'onSurfaceVariant' : 'onSurface'}
            style={styles.title}
          >
            {title}
          </Text>
          {detail !== undefined && <Text variant="secondary">{detail}</Text>}
        </View>
        {description !== undefined && <Text variant="secondary">{description}</Text>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  rail: { alignItems: 'center' },
  marker: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: RADIUS.full,
  },
  dot: { width: 10, height: 10, borderRadius: RADIUS.full },
  line: { flex: 1, width: 2 },
  content: { flex: 1 },
  spaced: { paddingBottom: 14 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  title: { flexShrink: 1 },
});

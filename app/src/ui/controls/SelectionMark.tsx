import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../primitives/Icon';
import { RADIUS } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';

interface SelectionMarkProps {
  shape: 'circle' | 'square';
  isSelected: boolean;
}

/** The drawing of a checkbox or a radio button. */
export function SelectionMark({ shape, isSelected }: SelectionMarkProps): ReactElement {
  const { colors } = useTheme();
  const colorStyle = {
    backgroundColor: isSelected ? colors.primary : colors.surface,
    borderColor: isSelected ? colors.primary : colors.outline,
  };

  return (
    <View style={[styles.mark, styles[shape], colorStyle]}>
      {isSelected && <Icon icon={Check} size={14} color="onPrimary" strokeWidth={3} />}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { width: 22, height: 22, alignItems: 'center', justifyContent: 'center', borderWidth: 1.5 },
  circle: { borderRadius: RADIUS.full },
  square: { borderRadius: 7 },
});

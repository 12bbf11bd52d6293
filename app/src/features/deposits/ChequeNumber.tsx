import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING, Text, useTheme } from '../../ui';

interface ChequeNumberProps {
  digits: string;
  label: string;
  isHighlighted: boolean;
}

/** One group of digits at the bottom of the drawn cheque. It is part of a picture, so its text does not scale. */
export function ChequeNumber({ digits, label, isHighlighted }: ChequeNumberProps): ReactElement {
  const { colors } = useTheme();

  return (
    <View style={styles.number}>
      <View style={[styles.digits, { backgroundColor: isHighlighted ? colors.primary : colors.primaryContainer }]}>
        <Text
          variant="secondaryStrong"
          color={isHighlighted ? 'onPrimary' : 'primary'}
          isTabular
          allowFontScaling={false}
        >
          {digits}
        </Text>
      </View>
      <Text variant={isHighlighted ? 'captionStrong' : 'caption'} allowFontScaling={false}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  number: { alignItems: 'center', gap: SPACING.xxs },
  digits: { paddingHorizontal: SPACING.sm, paddingVertical: 3, borderRadius: RADIUS.full },
});

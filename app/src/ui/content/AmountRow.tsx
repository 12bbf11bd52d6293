import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from '../primitives/Divider';
import { Column } from '../primitives/Column';
import { Row } from '../primitives/Row';
import { Text } from '../primitives/Text';
import type { ColorName } from '../theme/colors';
import { SPACING } from '../theme/metrics';
import { useHasLargeText } from '../theme/useHasLargeText';

interface AmountRowProps {
  label: string;
  value: string;
  valueColor?: ColorName;
  /** Bold, below a divider. */
  isTotal?: boolean;
  /** A control after the value, such as a `Switch`. */
  trailing?: ReactNode;
}

/** One line of a breakdown, as a direct child of a `Card`. */
export function AmountRow({ label, value, valueColor, isTotal = false, trailing }: AmountRowProps): ReactElement {
  const hasLargeText = useHasLargeText();
  const isCentered = !hasLargeText && trailing !== undefined;
  const variant = isTotal ? 'bodyStrong' : 'body';

  return (
    <Column>
      {isTotal && <Divider />}
      <Row>
        <View accessible style={[styles.line, !hasLargeText && styles.oneLine, isCentered && styles.centered]}>
          <Text
            variant={variant}
            color={isTotal ? 'onSurface' : 'onSurfaceVariant'}
            style={!hasLargeText && styles.label}
          >
            {label}
          </Text>
          <Text variant={variant} color={valueColor} isTabular style={!hasLargeText && styles.value}>
            {value}
          </Text>
        </View>
        {trailing}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  line: { flex: 1 },
  oneLine: { flexDirection: 'row', gap: SPACING.md },
  centered: { alignItems: 'center' },
  label: { flex: 1 },
  value: { maxWidth: '62%', textAlign: 'right' },
});

import type { BankAccount } from '@tandem/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { RADIUS, Row, SPACING, Text, useTheme } from '../../ui';
import { ChequeNumber } from './ChequeNumber';

/** In the order in which a Canadian cheque prints them, after its own number. */
const EXAMPLE_NUMBERS = [
  { name: 'transit', digits: '12345' },
  { name: 'institution', digits: '678' },
  { name: 'accountNumber', digits: '1234567' },
] as const;

const VIEW_BOX = { width: 318, height: 80 };
const WRITING_LINES_PATH = 'M232 12H318M0 50H222M0 78H130M190 78H318';
const SIGNATURE_PATH = 'M214 74c9-6 16-15 12-16s-9 18-2 16 7-10 10-8-1 8 4 7 5-7 8-6 0 6 5 5 16-6 36-5';

/** A drawn cheque that shows where the three numbers of a bank account are. */
export function Cheque({ highlightedName }: { highlightedName: keyof BankAccount | undefined }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <View
      accessible
      role="img"
      aria-label={t('deposits.cheque.description')}
      style={[styles.cheque, { backgroundColor: colors.surface, borderColor: colors.outlineVariant }]}
    >
      <View style={styles.drawing}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${VIEW_BOX.width} ${VIEW_BOX.height}`} fill="none">
          <Rect width={104} height={8} rx={4} fill={colors.outline} opacity={0.55} />
          <Rect transform="translate(0 14)" width={72} height={6} rx={3} fill={colors.surfaceVariant} />
          <Rect transform="translate(232 28)" width={86} height={22} rx={6} fill={colors.surfaceVariant} />
          <Path d={WRITING_LINES_PATH} stroke={colors.outline} opacity={0.45} />
          <Path d={SIGNATURE_PATH} stroke={colors.primary} strokeWidth={1.5} strokeLinecap="round" />
        </Svg>
      </View>
      <Row gap="xs" align="flex-start" justify="space-between">
        <Text variant="secondary" isTabular allowFontScaling={false} style={styles.chequeNumber}>
          001
        </Text>
        {EXAMPLE_NUMBERS.map(({ name, digits }) => (
          <ChequeNumber
            key={name}
            digits={digits}
            label={t(`deposits.cheque.${name}`)}
            isHighlighted={name === highlightedName}
          />
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  cheque: {
    gap: SPACING.md,
    padding: SPACING.lg,
    paddingBottom: SPACING.md,
    borderWidth: 1,
    borderRadius: RADIUS.field,
  },
  drawing: { aspectRatio: VIEW_BOX.width / VIEW_BOX.height },
  chequeNumber: { paddingVertical: 3 },
});

import { MAX_FUND_RISK } from '@tandem/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS, Row, Text, useTheme } from '../../ui';

export function RiskMeter({ risk }: { risk: number }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <Row gap="sm">
      <Text variant="secondary">{t('investments.risk', { risk, maxRisk: MAX_FUND_RISK })}</Text>
      <Row aria-hidden gap="xxs">
        {Array.from({ length: MAX_FUND_RISK }, (_, index) => (
          <View
            key={index}
            style={[styles.level, { backgroundColor: index < risk ? colors.onSurfaceVariant : colors.outlineVariant }]}
          />
        ))}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  level: { width: 9, height: 5, borderRadius: RADIUS.full },
});

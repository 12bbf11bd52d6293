import type { Fund } from '@tandem/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../i18n/useFormat';
import { useLanguage } from '../../i18n/useLanguage';
import { ColorSwatch, Column, Row, SPACING, Text, type ColorName } from '../../ui';
import { RiskMeter } from './RiskMeter';

interface FundRowProps {
  fund: Fund;
  color: ColorName;
  /** The fund's percent, or the control that sets it. */
  children: ReactNode;
}

export function FundRow({ fund, color, children }: FundRowProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { formatPercent, formatSignedPercent } = useFormat();
  const formatReturn = (pct: number | null): string =>
    pct === null ? t('investments.noReturn') : formatSignedPercent(pct);

  return (
    <Column gap="xxs" style={styles.row}>
      <Row gap="sm">
        <ColorSwatch color={color} />
        <Text variant="bodyStrong" style={styles.name}>
          {fund.name[language]}
        </Text>
      </Row>
      <Row gap="sm" justify="space-between" isWrapping>
        <Column accessible gap="xxs" style={styles.name}>
          <RiskMeter risk={fund.risk} />
          <Text variant="secondary">{t('investments.fee', { fee: formatPercent(fund.feePct) })}</Text>
        </Column>
        {children}
      </Row>
      <Text variant="secondary">
        {t('investments.returns', {
          oneYear: formatReturn(fund.return1yPct),
          fiveYears: formatReturn(fund.return5yPct),
        })}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.md },
  name: { flexShrink: 1 },
});

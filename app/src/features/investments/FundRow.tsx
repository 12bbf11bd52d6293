import type { Fund } from '@tandem/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useFormat } from '../../i18n/useFormat';
import { useLanguage } from '../../i18n/useLanguage';
import { ColorSwatch, Column, Row, SPACING, Text, type ColorName } from '../../ui';
import { RiskMeter } from './RiskMeter';

const MIN_TWO_COLUMN_WIDTH = 340;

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
  const { width, fontScale } = useWindowDimensions();
  const isStacked = width / fontScale < MIN_TWO_COLUMN_WIDTH;
  const Layout = isStacked ? Column : Row;
  const fee = <Text variant="caption">{t('investments.fee', { fee: formatPercent(fund.feePct) })}</Text>;
  const formatReturn = (pct: number | null): string =>
    pct === null ? t('investments.noReturn') : formatSignedPercent(pct);

  return (
    <Column gap="xxs" style={styles.row}>
      <Row gap="sm">
        <ColorSwatch color={color} />
        <Text variant="bodyStrong" style={styles.name}>
          {fund.name[language]}
        </Text>
        {!isStacked && fee}
      </Row>
      <Layout gap="sm" style={isStacked && styles.stacked}>
        <Column accessible gap="xxs" isFlexible>
          <RiskMeter risk={fund.risk} />
          <Text variant="secondary">
            {t('investments.returns', {
              oneYear: formatReturn(fund.return1yPct),
              fiveYears: formatReturn(fund.return5yPct),
            })}
          </Text>
          {isStacked && fee}
        </Column>
        {children}
      </Layout>
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.md },
  name: { flex: 1 },
  stacked: { alignItems: 'flex-start', gap: SPACING.md, paddingBottom: SPACING.sm },
});

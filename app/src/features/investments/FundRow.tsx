import type { Fund } from '@tandem/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../i18n/useFormat';
import { useLanguage } from '../../i18n/useLanguage';
import { ColorSwatch, Column, Row, SPACING, Text, useHasLargeText, type ColorName } from '../../ui';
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
  const hasLargeText = useHasLargeText();
  const Layout = hasLargeText ? Column : Row;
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
        {!hasLargeText && fee}
      </Row>
      <Layout gap="sm" style={hasLargeText && styles.stacked}>
        <Column accessible gap="xxs" isFlexible>
          <RiskMeter risk={fund.risk} />
          <Text variant="secondary">
            {t('investments.returns', {
              oneYear: formatReturn(fund.return1yPct),
              fiveYears: formatReturn(fund.return5yPct),
            })}
          </Text>
          {hasLargeText && fee}
        </Column>
        {children}
      </Layout>
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.md },
  name: { flex: 1 },
  stacked: { alignItems: 'flex-start', paddingBottom: SPACING.sm },
});

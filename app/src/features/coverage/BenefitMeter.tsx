import type { BenefitUsage } from '@tandem/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../i18n/useFormat';
import { Column, ProgressBar, Row, Text } from '../../ui';

interface BenefitMeterProps {
  title: string;
  usage: BenefitUsage;
  maximumCents: number;
}

/** What is left of a benefit's maximum. The lighter part of the bar is what open claims may use. */
export function BenefitMeter({ title, usage, maximumCents }: BenefitMeterProps): ReactElement {
  const { t } = useTranslation();
  const { formatShortAmount } = useFormat();
  const remainingCents = usage.maximumRemainingCents ?? maximumCents;
  const remaining = formatShortAmount(remainingCents);
  const summary = t('coverage.leftOf', { remaining, maximum: formatShortAmount(maximumCents) });

  return (
    <Column gap="sm">
      <Row justify="space-between" align="baseline" isWrapping style={styles.labels}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="secondary" boldPart={remaining} boldColor="onSurface">
          {summary}
        </Text>
      </Row>
      <ProgressBar
        label={title}
        fraction={remainingCents / maximumCents}
        pendingFraction={usage.pendingCents / maximumCents}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  labels: { rowGap: 0 },
});

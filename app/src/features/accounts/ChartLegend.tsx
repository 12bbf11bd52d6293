import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Line } from 'react-native-svg';
import { useFormat } from '../../i18n/useFormat';
import { Row, Text, useTheme } from '../../ui';
import { BALANCE_STROKE, NET_DEPOSITS_STROKE, type ChartStroke } from './chartStrokes';

export function ChartLegend({ netDepositCents }: { netDepositCents: number }): ReactElement {
  const { t } = useTranslation();
  const { formatAmount } = useFormat();

  return (
    <Row gap="lg" isWrapping>
      <LegendItem stroke={BALANCE_STROKE} label={t('accounts.balance')} />
      <LegendItem
        stroke={NET_DEPOSITS_STROKE}
        label={`${t('accounts.netDeposits')} ${formatAmount(netDepositCents)}`}
      />
    </Row>
  );
}

function LegendItem({ stroke, label }: { stroke: ChartStroke; label: string }): ReactElement {
  const { colors } = useTheme();

  return (
    <Row gap="sm">
      <Svg width={17} height={4}>
        <Line
          x2={17}
          y1={2}
          y2={2}
          stroke={colors[stroke.color]}
          strokeWidth={stroke.width}
          strokeDasharray={stroke.dashes}
        />
      </Svg>
      <Text variant="caption" isTabular maxFontSizeMultiplier={1.5}>
        {label}
      </Text>
    </Row>
  );
}

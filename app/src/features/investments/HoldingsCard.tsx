import { sumCents, type SavingsPlan } from '@tandem/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { useLanguage } from '../../i18n/useLanguage';
import { AmountRow, Card, ColorSwatch, Column, getFundColor, Row, SegmentedBar, Text } from '../../ui';

/** The plan's balance by fund, across its accounts. The balance must be above zero. */
export function HoldingsCard({ plan }: { plan: SavingsPlan }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { formatAmount } = useFormat();
  const holdings = plan.accounts.flatMap((account) => account.holdings);
  // A member can still hold a fund that the group no longer offers.
  const fundIds = new Set([...plan.funds.map(({ id }) => id), ...holdings.map(({ fundId }) => fundId)]);
  const segments = [...fundIds]
    .map((key, index) => {
      const valueCents = sumCents(holdings.filter(({ fundId }) => fundId === key).map((holding) => holding.valueCents));
      const name = plan.funds[index]?.name[language] ?? key;
      return { key, name, valueCents, fraction: valueCents / plan.balanceCents, color: getFundColor(index) };
    })
    .filter(({ valueCents }) => valueCents > 0);

  return (
    <Card>
      <Column accessible gap="none">
        <Text variant="secondary">{t('investments.holdings')}</Text>
        <Text variant="displaySmall">{formatAmount(plan.balanceCents)}</Text>
      </Column>
      <SegmentedBar label={t('investments.holdingsByFund')} segments={segments} />
      {segments.map(({ key, name, valueCents, color }) => (
        <Row key={key} gap="sm">
          <ColorSwatch color={color} />
          <Column isFlexible>
            <AmountRow label={name} value={formatAmount(valueCents)} />
          </Column>
        </Row>
      ))}
    </Card>
  );
}

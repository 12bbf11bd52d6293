import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { Chip, Row } from '../../ui';

const QUICK_AMOUNTS_CENTS = [5000, 10_000, 50_000];

interface QuickAmountsProps {
  amountCents: number | undefined;
  /** Receives the text for the amount field. */
  onChoose: (text: string) => void;
}

export function QuickAmounts({ amountCents, onChoose }: QuickAmountsProps): ReactElement {
  const { t } = useTranslation();
  const { formatShortAmount } = useFormat();

  return (
    <Row role="radiogroup" aria-label={t('contributions.quickAmounts')} justify="center" gap="sm" isWrapping>
      {QUICK_AMOUNTS_CENTS.map((quickCents) => (
        <Chip
          key={quickCents}
          role="radio"
          label={formatShortAmount(quickCents)}
          isSelected={quickCents === amountCents}
          onPress={() => onChoose(String(quickCents / 100))}
        />
      ))}
    </Row>
  );
}

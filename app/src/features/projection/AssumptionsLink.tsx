import {
  ASSET_CLASS_RETURNS,
  calculateExpectedReturnPct,
  INFLATION_PCT,
  RETURN_MARGIN_PCT,
  type ProjectionTerms,
} from '@tandem/core';
import Info from 'lucide-react-native/icons/info';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { AmountRow, BottomSheet, Button, Card, Row, Text, TextLink } from '../../ui';

/** Opens the assumptions behind the projections of `terms`. */
export function AssumptionsLink({ terms }: { terms: ProjectionTerms }): ReactElement {
  const { t } = useTranslation();
  const { formatPercent } = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  const expectedReturnPct = Number(calculateExpectedReturnPct(terms).toFixed(1));

  return (
    <>
      <Row>
        <TextLink icon={Info} label={t('projection.showAssumptions')} onPress={() => setIsOpen(true)} />
      </Row>
      <BottomSheet
        isOpen={isOpen}
        title={t('projection.assumptions')}
        onClose={() => setIsOpen(false)}
        footer={<Button label={t('common.done')} onPress={() => setIsOpen(false)} />}
      >
        <Text color="onSurfaceVariant">{t('projection.disclaimer')}</Text>
        <Card gap="sm">
          <AmountRow label={t('projection.inflation')} value={formatPercent(INFLATION_PCT)} />
          {ASSET_CLASS_RETURNS.map(({ assetClass, returnPct }) => (
            <AmountRow
              key={assetClass}
              label={t(`projection.assetClasses.${assetClass}`)}
              value={formatPercent(returnPct)}
            />
          ))}
          <AmountRow isTotal label={t('projection.expectedReturn')} value={formatPercent(expectedReturnPct)} />
        </Card>
        <Text variant="secondary">{t('projection.method', { margin: formatPercent(RETURN_MARGIN_PCT) })}</Text>
        <Text variant="caption">{t('projection.source')}</Text>
      </BottomSheet>
    </>
  );
}

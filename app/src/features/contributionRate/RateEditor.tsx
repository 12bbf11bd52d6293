import { calculatePayrollAmounts, MAX_CONTRIBUTION_RATE_PCT, type SavingsPlan } from '@tandem/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { Banner, HeroAmount, ListRow, RowGroup, Stepper } from '../../ui';
import { GoalEffects } from './GoalEffects';
import { PayrollBreakdown } from './PayrollBreakdown';
import { UnclaimedMatchBanner } from './UnclaimedMatchBanner';

interface RateEditorProps {
  plan: SavingsPlan;
  ratePct: number;
  onChange: (ratePct: number) => void;
}

export function RateEditor({ plan, ratePct, onChange }: RateEditorProps): ReactElement {
  const { t } = useTranslation();
  const { formatAmount, formatPercent } = useFormat();
  const { matchFormula } = plan;
  const amounts = calculatePayrollAmounts(plan, ratePct);
  const stepper = (
    <Stepper
      label={t('contributionRate.percentOfPay')}
      valuePct={ratePct}
      onChange={onChange}
      maxPct={MAX_CONTRIBUTION_RATE_PCT}
      stepPct={1}
      hasDecimals
    />
  );

  return (
    <>
      <HeroAmount
        amount={amounts ? formatAmount(amounts.memberPerPayCents) : formatPercent(ratePct)}
        captionBelow={t('contributionRate.fromEachPay')}
      />
      <RowGroup>
        <ListRow title={t('contributionRate.percentOfPay')} trailing={stepper} />
      </RowGroup>
      {matchFormula && ratePct < matchFormula.maxRatePct && (
        <UnclaimedMatchBanner
          terms={plan}
          matchFormula={matchFormula}
          ratePct={ratePct}
          action={{
            label: t('contributionRate.useRate', { rate: formatPercent(matchFormula.maxRatePct) }),
            onPress: () => onChange(matchFormula.maxRatePct),
          }}
        />
      )}
      {matchFormula && ratePct >= matchFormula.maxRatePct && (
        <Banner tone="success" message={t('contributionRate.matchClaimed')} />
      )}
      <PayrollBreakdown terms={plan} ratePct={ratePct} />
      <GoalEffects plan={plan} ratePct={ratePct} />
    </>
  );
}

import type { SavingsPlan } from '@tandem/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { Button, Screen, SuccessState } from '../../ui';
import { PayrollBreakdown } from '../contributionRate/PayrollBreakdown';

export function EnrolmentSuccess({ plan, ratePct }: { plan: SavingsPlan; ratePct: number }): ReactElement {
  const { t } = useTranslation();
  const { formatPercent } = useFormat();
  const navigation = useStackNavigation();
  const message =
    ratePct > 0
      ? t('enrolment.deductionsStart', { groupName: plan.groupName, rate: formatPercent(ratePct) })
      : t('enrolment.noDeductions');

  return (
    <Screen header="plain" footer={<Button label={t('common.done')} onPress={() => navigation.goBack()} />}>
      <SuccessState title={t('enrolment.enrolled')} message={message} />
      {ratePct > 0 && <PayrollBreakdown terms={plan} ratePct={ratePct} />}
    </Screen>
  );
}

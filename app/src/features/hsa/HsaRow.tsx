import { listOpenHsaYears, type InsurancePlan } from '@tandem/core';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { ListRow } from '../../ui';
import { usePlanToday } from '../plans/queries';

export function HsaRow({ plan }: { plan: InsurancePlan }): ReactElement {
  const { t } = useTranslation();
  const { formatAmount, formatShortDate } = useFormat();
  const navigation = useStackNavigation();
  const [year] = listOpenHsaYears(plan, usePlanToday(plan));

  return (
    <ListRow
      icon={Wallet}
      title={t('hsa.title')}
      subtitle={
        year && t('hsa.summary', { amount: formatAmount(year.remainingCents), date: formatShortDate(year.expiresOn) })
      }
      onPress={() => navigation.navigate('Hsa', { planId: plan.id })}
    />
  );
}

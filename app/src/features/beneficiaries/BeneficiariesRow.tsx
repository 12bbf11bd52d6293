import type { SavingsPlan } from '@tandem/core';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { getEntryBadge } from '../../outbox/getEntryBadge';
import { ListRow } from '../../ui';
import { useBeneficiaries } from './queries';

export function BeneficiariesRow({ plan }: { plan: SavingsPlan }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { beneficiaries, entry } = useBeneficiaries(plan);
  const count = beneficiaries.length;

  return (
    <ListRow
      icon={Users}
      tone="savings"
      title={t('beneficiaries.title')}
      subtitle={count === 0 ? t('beneficiaries.estate') : t('beneficiaries.people', { count })}
      badge={getEntryBadge(t, entry)}
      onPress={() => navigation.navigate('Beneficiaries', { planId: plan.id })}
    />
  );
}

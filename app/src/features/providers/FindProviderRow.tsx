import type { InsurancePlan } from '@tandem/core';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { ListRow } from '../../ui';

export function FindProviderRow({ plan }: { plan: InsurancePlan }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();

  return (
    <ListRow
      icon={MapPin}
      title={t('providers.title')}
      subtitle={t('providers.rowSubtitle')}
      onPress={() => navigation.navigate('FindProvider', { planId: plan.id })}
    />
  );
}

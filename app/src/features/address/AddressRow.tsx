import { formatAddressLines } from '@tandem/core';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { getEntryBadge } from '../../outbox/getEntryBadge';
import { ListRow } from '../../ui';
import { useAddressQuery, useQueuedAddress } from './queries';

export function AddressRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const savedAddress = useAddressQuery().data?.address;
  const queued = useQueuedAddress();
  const address = queued?.body ?? savedAddress;

  return (
    <ListRow
      icon={MapPin}
      title={t('address.title')}
      subtitle={address ? formatAddressLines(address)[0] : undefined}
      badge={getEntryBadge(t, queued?.entry)}
      onPress={() => navigation.navigate('Address')}
    />
  );
}

import type { NearbyProvider } from '@tandem/core';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton, ListRow, SPACING, StatusBadge, Text } from '../../ui';
import { useFormatDistance } from './useFormatDistance';
import { useProviderLinks } from './useProviderLinks';

interface ProviderRowProps {
  provider: NearbyProvider;
  /** Whether the member's plan has a payment card. */
  hasCard: boolean;
  onPress: () => void;
}

export function ProviderRow({ provider, hasCard, onPress }: ProviderRowProps): ReactElement {
  const { t } = useTranslation();
  const formatDistance = useFormatDistance();
  const { callProvider } = useProviderLinks(provider);
  const { name, address, phone, distanceMeters, acceptsCard } = provider;

  const callButton = (
    <View style={styles.callButton}>
      <IconButton icon={Phone} variant="tonal" label={t('providers.callProvider', { name })} onPress={callProvider} />
    </View>
  );

  return (
    <ListRow
      title={name}
      subtitle={`${formatDistance(distanceMeters)} · ${address}`}
      trailing={callButton}
      onPress={onPress}
    >
      <Text variant="secondary">{phone}</Text>
      {hasCard && acceptsCard && (
        <View style={styles.badge}>
          <StatusBadge tone="success" icon={CreditCard} label={t('providers.takesCard')} />
        </View>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  callButton: { alignSelf: 'flex-start', marginTop: SPACING.md },
  badge: { marginTop: SPACING.xs },
});

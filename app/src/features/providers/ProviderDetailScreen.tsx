import { BENEFIT_BY_SPECIALTY } from '@tandem/core';
import MapPin from 'lucide-react-native/icons/map-pin';
import Navigation from 'lucide-react-native/icons/navigation';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { StackScreenProps } from '../../navigation/routes';
import { Banner, Button, ButtonRow, Column, IconTile, ListRow, RowGroup, Screen, SPACING, Text } from '../../ui';
import { BENEFIT_ICONS } from '../claims/claimLabels';
import { useInsurancePlanQuery } from '../plans/queries';
import { ProviderCoverage } from './ProviderCoverage';
import { useFormatDistance } from './useFormatDistance';
import { useProviderLinks } from './useProviderLinks';

export function ProviderDetailScreen({ route }: StackScreenProps<'ProviderDetail'>): ReactElement {
  const { t } = useTranslation();
  const { planId, provider, isSampleData } = route.params;
  const plan = useInsurancePlanQuery(planId).data;
  const formatDistance = useFormatDistance();
  const { callProvider, openDirections } = useProviderLinks(provider);
  const distanceText = t('providers.distanceAway', { distance: formatDistance(provider.distanceMeters) });

  const footer = (
    <ButtonRow>
      <Button icon={Phone} label={t('providers.call')} onPress={callProvider} />
      <Button icon={Navigation} variant="tonal" label={t('providers.directions')} onPress={openDirections} />
    </ButtonRow>
  );

  return (
    <Screen title={t('providers.detailTitle')} footer={footer}>
      <Column gap="sm" align="center" style={styles.heading}>
        <IconTile icon={BENEFIT_ICONS[BENEFIT_BY_SPECIALTY[provider.specialty]]} size={64} isSolid />
        <Text variant="title" align="center">
          {provider.name}
        </Text>
        <Text color="onSurfaceVariant" align="center">
          {`${t(`providers.specialties.${provider.specialty}`)} · ${distanceText}`}
        </Text>
      </Column>
      {isSampleData && (
        <Banner tone="warning" lead={`${t('providers.sampleData')}.`} message={t('providers.sampleDataMessage')} />
      )}
      <RowGroup>
        <ListRow icon={MapPin} title={provider.address} subtitle={t('providers.address')} onPress={openDirections} />
        <ListRow icon={Phone} title={provider.phone} subtitle={t('providers.phone')} onPress={callProvider} />
      </RowGroup>
      {plan && <ProviderCoverage plan={plan} provider={provider} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { paddingVertical: SPACING.sm },
});

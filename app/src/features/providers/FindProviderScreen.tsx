import { SEARCH_RADII_KM, sortProvidersByDistance, SPECIALTIES, type Specialty } from '@tandem/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StackScreenProps } from '../../navigation/routes';
import { StaleDataBanner } from '../../query/StaleDataBanner';
import { ChipGroup, ListScreen, SegmentedControl } from '../../ui';
import { useInsurancePlanQuery } from '../plans/queries';
import { ProviderRow } from './ProviderRow';
import { useProvidersQuery } from './queries';
import { ResultSummary } from './ResultSummary';
import { SearchOriginInput } from './SearchOriginInput';
import { SearchPlaceholder } from './SearchPlaceholder';
import { useSearchOrigin } from './useSearchOrigin';

export function FindProviderScreen({ route, navigation }: StackScreenProps<'FindProvider'>): ReactElement {
  const { t } = useTranslation();
  const { planId } = route.params;
  const hasCard = Boolean(useInsurancePlanQuery(planId).data?.card);
  const origin = useSearchOrigin();
  const [specialty, setSpecialty] = useState<Specialty>(SPECIALTIES[0]);
  const [radiusKm, setRadiusKm] = useState<number>(SEARCH_RADII_KM[0]);
  const providersQuery = useProvidersQuery(origin.coordinates, specialty, radiusKm);
  const result = providersQuery.data;
  const providers = result && origin.coordinates ? sortProvidersByDistance(result.providers, origin.coordinates) : [];
  const isSampleData = result?.isSampleData ?? false;

  return (
    <ListScreen
      title={t('providers.title')}
      items={providers}
      getKey={({ id }) => id}
      renderItem={(provider) => (
        <ProviderRow
          provider={provider}
          hasCard={hasCard}
          onPress={() => navigation.navigate('ProviderDetail', { planId, provider, isSampleData })}
        />
      )}
      placeholder={
        <SearchPlaceholder
          origin={origin}
          providersQuery={providersQuery}
          radiusKm={radiusKm}
          onRadiusChange={setRadiusKm}
        />
      }
      onRefresh={() => (origin.coordinates ? providersQuery.refetch() : Promise.resolve())}
    >
      <SearchOriginInput origin={origin} />
      <ChipGroup
        isLabelHidden
        isScrollable
        label={t('providers.specialty')}
        options={SPECIALTIES.map((value) => ({ value, label: t(`providers.specialties.${value}`) }))}
        value={specialty}
        onChange={setSpecialty}
      />
      <SegmentedControl
        label={t('providers.radius')}
        options={SEARCH_RADII_KM.map((value) => ({ value, label: t('providers.kilometres', { distance: value }) }))}
        value={radiusKm}
        onChange={setRadiusKm}
      />
      <StaleDataBanner query={providersQuery} />
      {providers.length > 0 && <ResultSummary providers={providers} isSampleData={isSampleData} />}
    </ListScreen>
  );
}

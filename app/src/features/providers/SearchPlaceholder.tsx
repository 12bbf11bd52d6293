import { SEARCH_RADII_KM, type ProviderList } from '@tandem/core';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode, UnreachableError } from '../../api/ApiError';
import { useDevice } from '../../device/DeviceContext';
import { QueryPlaceholder } from '../../query/QueryPlaceholder';
import type { QueryState } from '../../query/QueryState';
import { EmptyState, Skeleton, SkeletonRows } from '../../ui';
import type { SearchOrigin } from './useSearchOrigin';

interface SearchPlaceholderProps {
  origin: SearchOrigin;
  providersQuery: QueryState<ProviderList>;
  radiusKm: number;
  onRadiusChange: (radiusKm: number) => void;
}

/** Says why the search lists no provider, and what to do next. */
export function SearchPlaceholder({
  origin,
  providersQuery,
  radiusKm,
  onRadiusChange,
}: SearchPlaceholderProps): ReactElement {
  const { t } = useTranslation();
  const device = useDevice();
  const { locationStatus, areaCode, areaQuery } = origin;

  if (locationStatus === 'denied' || locationStatus === 'unavailable') {
    return (
      <EmptyState
        icon={MapPinOff}
        title={t('providers.enterPostalCode')}
        message={locationStatus === 'denied' ? t('providers.locationDenied') : t('providers.locationUnavailable')}
        secondaryAction={{ label: t('common.openSettings'), onPress: () => device.openSettings() }}
      />
    );
  }
  if (!locationStatus && (!areaCode || hasErrorCode(areaQuery.error, 'postal_code_unknown'))) {
    return (
      <EmptyState
        icon={MapPin}
        title={t('providers.enterPostalCode')}
        message={t('providers.enterPostalCodeMessage')}
      />
    );
  }
  if (providersQuery.data) {
    const nextRadiusKm = SEARCH_RADII_KM.find((candidateKm) => candidateKm > radiusKm);
    const widenAction = nextRadiusKm && {
      label: t('providers.widen', { radiusKm: nextRadiusKm }),
      onPress: () => onRadiusChange(nextRadiusKm),
    };
    const message = widenAction ? undefined : t('providers.emptyAtMaximum');
    return <EmptyState icon={MapPin} title={t('providers.empty')} message={message} action={widenAction} />;
  }

  const pendingQuery = origin.coordinates ? providersQuery : areaQuery;
  if (pendingQuery.error instanceof UnreachableError) {
    return (
      <EmptyState
        icon={CloudOff}
        title={t('providers.offlineTitle')}
        message={t('errors.unreachable')}
        action={{ label: t('common.retry'), onPress: pendingQuery.refetch, isLoading: pendingQuery.isFetching }}
      />
    );
  }
  const skeleton = (
    <>
      <Skeleton width={160} height={19} />
      <SkeletonRows rowCount={6} hasIcon={false} />
    </>
  );
  return <QueryPlaceholder query={pendingQuery} skeleton={skeleton} />;
}

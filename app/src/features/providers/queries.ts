import {
  getPostalAreaEndpoint,
  searchProvidersEndpoint,
  type Coordinates,
  type PostalArea,
  type ProviderList,
  type Specialty,
} from '@tandem/core';
import type { QueryState } from '../../query/QueryState';
import { useApiQuery } from '../../query/useApiQuery';

/** About 10 metres. */
const COORDINATE_FRACTION_DIGITS = 4;

export function usePostalAreaQuery(code: string | undefined): QueryState<PostalArea> {
  const input = { params: { code: code ?? '' } };
  return useApiQuery(getPostalAreaEndpoint, input, { isPersisted: false, isEnabled: code !== undefined });
}

export function useProvidersQuery(
  origin: Coordinates | undefined,
  specialty: Specialty,
  radiusKm: number,
): QueryState<ProviderList> {
  const query = {
    specialty,
    lat: origin?.lat.toFixed(COORDINATE_FRACTION_DIGITS) ?? '',
    lng: origin?.lng.toFixed(COORDINATE_FRACTION_DIGITS) ?? '',
    radiusKm: String(radiusKm),
  };
  return useApiQuery(searchProvidersEndpoint, { query }, { isPersisted: false, isEnabled: origin !== undefined });
}

import { postalAreaCodeSchema, type Coordinates, type PostalArea } from '@tandem/core';
import { useState } from 'react';
import * as v from 'valibot';
import type { QueryState } from '../../query/QueryState';
import { usePostalAreaQuery } from './queries';
import { useLocation } from './useLocation';

export interface SearchOrigin {
  postalCodeText: string;
  setPostalCodeText: (text: string) => void;
  /** The first three characters of `postalCodeText`, once it is valid so far. */
  areaCode: string | undefined;
  areaQuery: QueryState<PostalArea>;
  /** `undefined` while a postal code is typed, which takes precedence over the phone's position. */
  locationStatus: 'pending' | 'found' | 'denied' | 'unavailable' | undefined;
  /** Clears the postal code and reads the phone's position again. */
  selectLocation: () => void;
  coordinates: Coordinates | undefined;
}

export function useSearchOrigin(): SearchOrigin {
  const { location, refreshLocation } = useLocation();
  const [postalCodeText, setPostalCodeText] = useState('');
  const parsedCode = v.safeParse(postalAreaCodeSchema, postalCodeText);
  const areaCode = parsedCode.success ? parsedCode.output : undefined;
  const areaQuery = usePostalAreaQuery(areaCode);
  const hasPostalCode = postalCodeText.trim() !== '';
  const position = location?.status === 'found' ? location : undefined;

  return {
    postalCodeText,
    setPostalCodeText,
    areaCode,
    areaQuery,
    locationStatus: hasPostalCode ? undefined : (location?.status ?? 'pending'),
    selectLocation() {
      setPostalCodeText('');
      refreshLocation();
    },
    coordinates: hasPostalCode ? areaQuery.data : position,
  };
}

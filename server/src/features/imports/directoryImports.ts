import { SPECIALTIES, type PostalArea } from '@tandem/core';
import {
  importPostalAreasEndpoint,
  importProvidersEndpoint,
  postalAreaRowSchema,
  providerRowSchema,
  type ProviderRow,
} from '@tandem/core/back-office';
import type { Columns } from '../../csv/Column';
import { parseDegrees } from '../../csv/numberCells';
import { createChoiceParser, parseIdentifier, parseText, parseYesNo } from '../../csv/textCells';
import { replacePostalAreas, replaceProviders } from '../providers/replaceDirectory';
import type { CsvImport } from './CsvImport';
import { PROVINCE_COLUMN } from './sharedColumns';

const LOCATION_COLUMNS: Columns = {
  province: PROVINCE_COLUMN,
  lat: { name: 'lat', aliases: ['latitude'], parse: parseDegrees },
  lng: { name: 'lng', aliases: ['longitude'], parse: parseDegrees },
};

export const providerImport: CsvImport<ProviderRow> = {
  endpoint: importProvidersEndpoint,
  columns: {
    id: { name: 'provider_id', parse: parseIdentifier },
    name: { name: 'name', parse: parseText },
    specialty: { name: 'specialty', parse: createChoiceParser(SPECIALTIES) },
    address: { name: 'address', parse: parseText },
    phone: { name: 'phone', parse: parseIdentifier },
    ...LOCATION_COLUMNS,
    acceptsCard: { name: 'accepts_card', parse: parseYesNo },
  },
  rowSchema: providerRowSchema,
  keyFields: ['id'],
  storedNumbers: [{ table: 'providers', field: 'id' }],
  save: replaceProviders,
};

export const postalAreaImport: CsvImport<PostalArea> = {
  endpoint: importPostalAreasEndpoint,
  columns: {
    code: { name: 'fsa', aliases: ['rta'], parse: parseText },
    locality: { name: 'locality', parse: parseText },
    ...LOCATION_COLUMNS,
  },
  rowSchema: postalAreaRowSchema,
  keyFields: ['code'],
  storedNumbers: [],
  save: replacePostalAreas,
};

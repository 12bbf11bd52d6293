import { MAX_PROVIDER_COUNT, sortProvidersByDistance, type ProviderList, type ProviderSearch } from '@tandem/core';
import { getBoundsOfDistance, toRad } from 'geolib';
import { sql } from 'kysely';
import type { DatabaseTransaction } from '../../db/Database';
import { getPlanWithFeature } from '../insurance/findPlanWithFeature';
import { isSampleDirectory, PROVIDER_COLUMNS } from './providerDirectory';

/** SQL selects the nearest rows of a bounding box by planar distance; geolib sorts and filters them exactly. */
export async function searchProviders(
  transaction: DatabaseTransaction,
  { specialty, lat, lng, radiusKm }: ProviderSearch,
): Promise<ProviderList> {
  await getPlanWithFeature(transaction, 'providerSearch');
  const radiusMeters = radiusKm * 1000;
  const corners = getBoundsOfDistance({ lat, lng }, radiusMeters);
  const [minLat, maxLat] = corners.map(({ latitude }) => latitude);
  const [minLng, maxLng] = corners.map(({ longitude }) => longitude);
  // Reads only the index, so the rows of a dense area that are not returned cost little.
  const nearestIds = transaction
    .selectFrom('providers')
    .select('id')
    .where('specialty', '=', specialty)
    .where(sql<boolean>`lat BETWEEN ${minLat} AND ${maxLat} AND lng BETWEEN ${minLng} AND ${maxLng}`)
    .orderBy(sql`(lat - ${lat}) ^ 2 + ((lng - ${lng}) * ${Math.cos(toRad(lat))}) ^ 2`)
    .orderBy('id')
    .limit(sql.lit(MAX_PROVIDER_COUNT));
  const [candidates, isSampleData] = await Promise.all([
    transaction.selectFrom('providers').select(PROVIDER_COLUMNS).where('id', 'in', nearestIds).orderBy('id').execute(),
    isSampleDirectory(transaction),
  ]);
  const nearbyProviders = sortProvidersByDistance(candidates, { lat, lng });
  return {
    providers: nearbyProviders.filter(({ distanceMeters }) => distanceMeters <= radiusMeters),
    isSampleData,
  };
}

import type { PostalArea } from '@tandem/core';
import { sql } from 'kysely';
import type { DatabaseTransaction } from '../../db/Database';
import { ApiError } from '../../http/ApiError';
import { getPlanWithFeature } from '../insurance/findPlanWithFeature';

/** An unknown `code` has no coordinates, so the nearest area is the one whose third letter is closest to its own. */
export async function getPostalArea(transaction: DatabaseTransaction, code: string): Promise<PostalArea> {
  await getPlanWithFeature(transaction, 'providerSearch');
  const area = await transaction
    .selectFrom('postalAreas')
    .select(['code', 'locality', 'province', 'lat', 'lng'])
    .where('code', '^@', code.slice(0, 2))
    .orderBy(sql`abs(ascii(right(code, 1)) - ${code.charCodeAt(2)})`)
    .orderBy('code')
    .limit(1)
    .executeTakeFirst();
  if (!area) {
    throw new ApiError('postal_code_unknown', 'no postal area shares the first two characters of code');
  }
  return area;
}

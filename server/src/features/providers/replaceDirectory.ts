import type { PostalArea } from '@tandem/core';
import type { ProviderRow } from '@tandem/core/back-office';
import { sql } from 'kysely';
import type { DatabaseTransaction } from '../../db/Database';
import { toSearchText } from '../../db/toSearchText';
import { upsertRows } from '../../db/upsertRows';

interface Replacement {
  /** The rows that were created or changed. */
  recordedCount: number;
  removedCount: number;
}

/** Members keep reading the previous directory until `transaction` commits. */
export async function replaceProviders(
  transaction: DatabaseTransaction,
  providers: ProviderRow[],
): Promise<Replacement> {
  const { numDeletedRows } = await transaction
    .deleteFrom('providers')
    .where(sql<boolean>`id <> ALL (${providers.map(({ id }) => id)})`)
    .executeTakeFirstOrThrow();
  const changedIds = await upsertRows(
    transaction,
    {
      table: 'providers',
      keyColumns: ['id'],
      valueColumns: [
        'name',
        'searchText',
        'specialty',
        'address',
        'province',
        'phone',
        'lat',
        'lng',
        'acceptsCard',
        'isSample',
      ],
    },
    providers.map((provider) => ({ searchText: toSearchText(provider.name), isSample: false, ...provider })),
  );
  await sql`REFRESH MATERIALIZED VIEW CONCURRENTLY provider_name_suffixes`.execute(transaction);
  return { recordedCount: changedIds.length, removedCount: Number(numDeletedRows) };
}

export async function replacePostalAreas(transaction: DatabaseTransaction, areas: PostalArea[]): Promise<Replacement> {
  const { numDeletedRows } = await transaction
    .deleteFrom('postalAreas')
    .where(sql<boolean>`code <> ALL (${areas.map(({ code }) => code)})`)
    .executeTakeFirstOrThrow();
  const changedCodes = await upsertRows(
    transaction,
    { table: 'postalAreas', keyColumns: ['code'], valueColumns: ['locality', 'province', 'lat', 'lng'] },
    areas,
  );
  return { recordedCount: changedCodes.length, removedCount: Number(numDeletedRows) };
}

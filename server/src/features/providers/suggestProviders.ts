import type { ProviderList } from '@tandem/core';
import { sql } from 'kysely';
import type { DatabaseTransaction } from '../../db/Database';
import { toSearchText } from '../../db/toSearchText';
import { getPlanWithFeature } from '../insurance/findPlanWithFeature';
import { isSampleDirectory, PROVIDER_COLUMNS } from './providerDirectory';

const MAX_SUGGESTION_COUNT = 5;

/** Returns each name once, starting with the names in which the first word of `name` comes earliest. */
export async function suggestProviders(
  transaction: DatabaseTransaction,
  { planId, name }: { planId: string; name: string },
): Promise<ProviderList> {
  const { province } = await getPlanWithFeature(transaction, 'providerSearch', planId);
  const words = toSearchText(name).split(/\s+/);
  const matches = transaction
    .selectFrom('providers')
    .select([...PROVIDER_COLUMNS, 'searchText'])
    .distinctOn('searchText')
    .where('province', '=', province)
    .where((expression) => expression.and(words.map((word) => sql<boolean>`strpos(search_text, ${word}) > 0`)))
    .orderBy('searchText')
    .orderBy('id');
  const providers = await transaction
    .selectFrom(matches.as('matches'))
    .select(PROVIDER_COLUMNS)
    .orderBy(sql`strpos(search_text, ${words[0]})`)
    .orderBy('searchText')
    .limit(MAX_SUGGESTION_COUNT)
    .execute();
  return { providers, isSampleData: await isSampleDirectory(transaction) };
}

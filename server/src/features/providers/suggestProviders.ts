import type { ProviderList, Province } from '@tandem/core';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { DatabaseTransaction } from '../../db/Database';
import type { DB } from '../../db/schema';
import { toSearchText } from '../../db/toSearchText';
import { getPlanWithFeature } from '../insurance/findPlanWithFeature';
import { isSampleDirectory, PROVIDER_COLUMNS } from './providerDirectory';

const MAX_SUGGESTION_COUNT = 5;
/** Sorts after every character of a search text, which is ASCII. */
const LAST_ASCII_CHARACTER = '\x7f';

type Matches = SelectQueryBuilder<DB, 'providers', { id: string; searchText: string }>;

/** Selects one provider of each name that contains every word, in the order of the index that it reads. */
function selectMatches(transaction: DatabaseTransaction, province: Province, words: string[]): Matches {
  return transaction
    .selectFrom('providers')
    .select(['id', 'searchText'])
    .distinctOn('searchText')
    .where('province', '=', province)
    .where((expression) => expression.and(words.map((word) => sql<boolean>`strpos(search_text, ${word}) > 0`)))
    .orderBy('searchText')
    .orderBy('id');
}

function listBestMatches(
  transaction: DatabaseTransaction,
  matches: Matches,
  firstWord: string,
): Promise<ProviderList['providers']> {
  const order = sql`strpos(search_text, ${firstWord}), search_text`;
  const bestMatches = transaction
    .selectFrom(matches.as('matches'))
    .select('id')
    .orderBy(order)
    .limit(sql.lit(MAX_SUGGESTION_COUNT));
  return transaction
    .selectFrom('providers')
    .select(PROVIDER_COLUMNS)
    .where('id', 'in', bestMatches)
    .orderBy(order)
    .execute();
}

/** Returns each name once, starting with the names in which the first word of `name` comes earliest. */
export async function suggestProviders(
  transaction: DatabaseTransaction,
  { planId, name }: { planId: string; name: string },
): Promise<ProviderList> {
  const [{ province }, isSampleData] = await Promise.all([
    getPlanWithFeature(transaction, 'providerSearch', planId),
    isSampleDirectory(transaction),
  ]);
  const words = toSearchText(name).split(/\s+/);
  const [firstWord = ''] = words;
  const matches = selectMatches(transaction, province, words);
  // The names that start with firstWord rank first and are one range of the index, so they often make a scan needless.
  const prefixMatches = matches
    .where('searchText', '>=', firstWord)
    .where('searchText', '<', firstWord + LAST_ASCII_CHARACTER)
    .limit(sql.lit(MAX_SUGGESTION_COUNT));
  const providers = await listBestMatches(transaction, prefixMatches, firstWord);
  const isComplete = providers.length === MAX_SUGGESTION_COUNT;
  return { providers: isComplete ? providers : await listBestMatches(transaction, matches, firstWord), isSampleData };
}

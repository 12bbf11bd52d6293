import type { ProviderList, Province } from '@tandem/core';
import { sql } from 'kysely';
import type { DatabaseTransaction } from '../../db/Database';
import { toSearchText } from '../../db/toSearchText';
import { getPlanWithFeature } from '../insurance/findPlanWithFeature';
import { isSampleDirectory, PROVIDER_COLUMNS } from './providerDirectory';

const MAX_SUGGESTION_COUNT = 5;
/** Sorts after every character of a search text, which is ASCII. */
const LAST_ASCII_CHARACTER = '\x7f';

interface NameSearch {
  province: Province;
  /** The first must start a word of the name, and the name must contain the others. */
  words: string[];
  /** Whether the word that `words[0]` starts is the name's first. */
  isFirstWord: boolean;
}

/** Reads one range of an index and stops at the last match, so its cost does not grow with the directory. */
function listMatches(
  transaction: DatabaseTransaction,
  { province, words, isFirstWord }: NameSearch,
): Promise<ProviderList['providers']> {
  const [prefix = '', ...otherWords] = words;
  const matches = transaction
    .selectFrom('providerNameSuffixes')
    .select(['providerId', 'suffix', 'searchText'])
    .where('province', '=', province)
    .where('isFirstWord', '=', isFirstWord)
    .where('suffix', '>=', prefix)
    .where('suffix', '<', prefix + LAST_ASCII_CHARACTER)
    .where((expression) => expression.and(otherWords.map((word) => sql<boolean>`strpos(search_text, ${word}) > 0`)))
    .orderBy('suffix')
    .orderBy('searchText')
    .limit(sql.lit(MAX_SUGGESTION_COUNT));
  return transaction
    .selectFrom(matches.as('matches'))
    .innerJoin('providers', 'providers.id', 'matches.providerId')
    .select(PROVIDER_COLUMNS)
    .orderBy('matches.suffix')
    .orderBy('matches.searchText')
    .execute();
}

/** Returns each name once. The names that start with the first word of `name` come first. */
export async function suggestProviders(
  transaction: DatabaseTransaction,
  { planId, name }: { planId: string; name: string },
): Promise<ProviderList> {
  const { province } = await getPlanWithFeature(transaction, 'providerSearch', planId);
  const words = toSearchText(name).split(/\s+/);
  const [firstWordMatches, laterWordMatches, isSampleData] = await Promise.all([
    listMatches(transaction, { province, words, isFirstWord: true }),
    listMatches(transaction, { province, words, isFirstWord: false }),
    isSampleDirectory(transaction),
  ]);
  const providersById = new Map([...firstWordMatches, ...laterWordMatches].map((provider) => [provider.id, provider]));
  return { providers: [...providersById.values()].slice(0, MAX_SUGGESTION_COUNT), isSampleData };
}

import { sql } from 'kysely';

/** Needs `plans` in the query. */
export const HOLDER_NAME_SQL = sql<string>`holder_first_name || ' ' || holder_last_name`.as('holderName');

import * as v from 'valibot';

/** Pass it as `cursor` to read the next page. It is `null` on the last one. */
export const nextCursorSchema = v.nullable(v.string());

/** A row's id in a `bigint` column. */
export const serialIdSchema = v.pipe(v.string(), v.regex(/^\d{1,18}$/));

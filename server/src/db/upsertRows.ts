import { sql, type RawBuilder, type Selectable } from 'kysely';
import type { DatabaseTransaction } from './Database';
import { mapChunks } from './mapChunks';
import type { DB } from './schema';

type ColumnName<Table extends keyof DB> = keyof DB[Table] & string;

interface UpsertTarget<Table extends keyof DB> {
  table: Table;
  /** The columns of a unique index. */
  keyColumns: [ColumnName<Table>, ...ColumnName<Table>[]];
  /** The other columns to write. */
  valueColumns: ColumnName<Table>[];
}

function toSnakeCase(name: string): string {
  return name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

function joinColumns(names: string[], qualifier?: string): RawBuilder<unknown> {
  return sql.join(names.map((name) => (qualifier === undefined ? sql.id(name) : sql.id(qualifier, name))));
}

/**
 * Inserts or updates `rows`, whose keys are distinct. A row that is stored with the same values is neither written nor
 * locked. Returns the first key column of each written row.
 */
export function upsertRows<Table extends keyof DB>(
  transaction: DatabaseTransaction,
  { table, keyColumns, valueColumns }: UpsertTarget<Table>,
  rows: { [Name in ColumnName<Table>]?: Selectable<DB[Table]>[Name & keyof Selectable<DB[Table]>] }[],
): Promise<string[]> {
  const columns = [...keyColumns, ...valueColumns];
  const jsonKeys = columns.map((name) => [toSnakeCase(name), name] as const);
  return mapChunks(rows, async (chunk) => {
    const records = chunk.map((row) => Object.fromEntries(jsonKeys.map(([jsonKey, name]) => [jsonKey, row[name]])));
    const result = await sql<{ key: string }>`
      INSERT INTO ${sql.id(table)} (${joinColumns(columns)})
      SELECT ${joinColumns(columns)}
      FROM json_populate_recordset(NULL::${sql.id(table)}, ${JSON.stringify(records)}) AS input
      WHERE (
        SELECT ROW(${joinColumns(columns, 'stored')}) IS NOT DISTINCT FROM ROW(${joinColumns(columns, 'input')})
        FROM ${sql.id(table)} AS stored WHERE (${joinColumns(keyColumns, 'stored')}) = (${joinColumns(keyColumns, 'input')})
      ) IS NOT TRUE
      ON CONFLICT (${joinColumns(keyColumns)})
      DO UPDATE SET (${joinColumns(columns)}) = ROW(${joinColumns(columns, 'excluded')})
      RETURNING ${sql.id(keyColumns[0])} AS key
    `.execute(transaction);
    return result.rows.map(({ key }) => key);
  });
}

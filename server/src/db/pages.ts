export const PAGE_SIZE = 100;

export interface Page<Row> {
  rows: Row[];
  nextCursor: string | null;
}

/** `rows` come from a query with the limit `pageSize + 1`, whose extra row shows that another page follows. */
export function buildPage<Row>(rows: Row[], getCursor: (row: Row) => string, pageSize = PAGE_SIZE): Page<Row> {
  const lastRow = rows[pageSize - 1];
  return { rows: rows.slice(0, pageSize), nextCursor: lastRow && rows.length > pageSize ? getCursor(lastRow) : null };
}

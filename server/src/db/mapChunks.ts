/** Bounds the memory of one statement's parameters, and the time for which its results hold the event loop. */
const CHUNK_ROW_COUNT = 500;

/** Calls `callback` on consecutive chunks of `rows`, one at a time, and concatenates the results. */
export async function mapChunks<Row, Result>(
  rows: Row[],
  callback: (chunk: Row[]) => Promise<Result[]>,
): Promise<Result[]> {
  const results: Result[] = [];
  for (let startIndex = 0; startIndex < rows.length; startIndex += CHUNK_ROW_COUNT) {
    results.push(...(await callback(rows.slice(startIndex, startIndex + CHUNK_ROW_COUNT))));
  }
  return results;
}

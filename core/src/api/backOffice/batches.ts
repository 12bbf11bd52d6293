import * as v from 'valibot';

const MAX_BATCH_ROW_COUNT = 5000;

/** A batch is recorded whole or not at all. A refusal lists each bad field as `rows.<index>.<field>`. */
export function createBatchSchema<Input, Output>(
  rowSchema: v.GenericSchema<Input, Output>,
): v.GenericSchema<{ rows: Input[] }, { rows: Output[] }> {
  return v.object({ rows: v.pipe(v.array(rowSchema), v.maxLength(MAX_BATCH_ROW_COUNT, 'too_long')) });
}

/** A row that an earlier request recorded with the same content counts as repeated and changes nothing. */
export const batchResultSchema = v.object({ recordedCount: v.number(), repeatedCount: v.number() });

export type BatchResult = v.InferOutput<typeof batchResultSchema>;

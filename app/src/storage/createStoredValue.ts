import * as v from 'valibot';
import type { KeyValueStore } from '../device/Device';

export interface StoredValue<Value> {
  /** Returns `undefined` when the value is missing or does not match its schema. */
  get(): Value | undefined;
  set(value: Value): void;
  delete(): void;
}

export function createStoredValue<Schema extends v.GenericSchema>(
  storage: KeyValueStore,
  key: string,
  schema: Schema,
): StoredValue<v.InferOutput<Schema>> {
  return {
    get() {
      const result = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), storage.get(key));
      return result.success ? result.output : undefined;
    },
    set: (value) => storage.set(key, JSON.stringify(value)),
    delete: () => storage.delete(key),
  };
}

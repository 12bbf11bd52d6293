import type * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand';
import type { KeyValueStore } from '../device/Device';
import { createStoredValue } from './createStoredValue';

/** Returns a store that starts from its stored state, or from `initialState`, and stores each change. */
export function createPersistentStore<State extends object>(
  storage: KeyValueStore,
  key: string,
  schema: v.GenericSchema<unknown, State>,
  initialState: State,
): StoreApi<State> {
  const storedState = createStoredValue(storage, key, schema);
  const store = createStore(() => storedState.get() ?? initialState);
  store.subscribe((state) => storedState.set(state));
  return store;
}

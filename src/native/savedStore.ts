import type { ZodType } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { TextStore } from './device';

interface Options<State> {
  name: string;
  schema: ZodType<State>;
  initial: State;
}

/** A store that survives a restart. Saved state that does not fit the schema is left behind. */
export function createSavedStore<State>(
  storage: TextStore,
  { name, schema, initial }: Options<State>,
): StoreApi<State> {
  return createStore<State>()(
    persist(() => initial, {
      name,
      storage: createJSONStorage(() => storage),
      merge: (saved) => schema.safeParse(saved).data ?? initial,
    }),
  );
}

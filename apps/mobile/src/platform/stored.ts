import AsyncStorage from '@react-native-async-storage/async-storage';
import type { z } from 'zod';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export type Stored<T> = UseBoundStore<StoreApi<T>> & { loaded: Promise<void> };

/**
 * State that is kept on the device. Version n + 1 is reached by `migrations[n]`; what then fails the schema gives
 * way to the initial state.
 */
export function createStored<T extends object>(
  name: string,
  schema: z.ZodType<T>,
  initial: T,
  migrations: ((earlier: unknown) => unknown)[] = [],
): Stored<T> {
  const store = create<T>()(
    persist(() => initial, {
      name,
      storage: createJSONStorage(() => AsyncStorage),
      version: migrations.length,
      migrate: (stored, version) =>
        migrations.slice(version).reduce((state, step) => step(state), stored) as T,
      merge: (stored, current) => schema.safeParse(stored).data ?? current,
      skipHydration: true,
    }),
  );
  return Object.assign(store, { loaded: Promise.resolve(store.persist.rehydrate()) });
}

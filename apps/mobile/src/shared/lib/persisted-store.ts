import AsyncStorage from "@react-native-async-storage/async-storage";
import type { z } from "zod/v3";
import { create, type StoreApi, type UseBoundStore } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

type PersistedStore<State> = UseBoundStore<StoreApi<State>> & {
  persist: { rehydrate: () => Promise<void> | void };
};

/**
 * Creates a store saved under its own AsyncStorage key, so that one invalid value resets nothing
 * else. The app calls `persist.rehydrate()` at startup.
 */
export function createPersistedStore<State extends object>(options: {
  key: string;
  schema: z.ZodType<State>;
  defaultState: State;
}): PersistedStore<State> {
  const { key, schema, defaultState } = options;
  return create<State>()(
    persist(() => defaultState, {
      name: key,
      version: 1,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
      merge: (storedState) => schema.safeParse(storedState).data ?? defaultState,
    }),
  );
}

import type * as Zustand from "zustand";

const zustand = jest.requireActual<typeof Zustand>("zustand");
const resetFunctions: (() => void)[] = [];

function createResettableStore<State>(initializer: Zustand.StateCreator<State>) {
  const store = zustand.create(initializer);
  resetFunctions.push(() => store.setState(store.getInitialState(), true));
  return store;
}

export function create<State>(initializer?: Zustand.StateCreator<State>) {
  return initializer ? createResettableStore(initializer) : createResettableStore;
}

export function resetStores(): void {
  resetFunctions.forEach((resetStore) => resetStore());
}

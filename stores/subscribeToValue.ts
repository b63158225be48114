import type { StoreApi } from "zustand/vanilla";

/** Calls `listener` whenever the value that `selectValue` returns has changed. */
export function subscribeToValue<State, Value>(
  store: StoreApi<State>,
  selectValue: (state: State) => Value,
  listener: (value: Value) => void,
): () => void {
  return store.subscribe((state, previousState) => {
    const value = selectValue(state);
    if (value !== selectValue(previousState)) listener(value);
  });
}

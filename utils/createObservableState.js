import isEqual from "lodash/isEqual";

/** Holds an immutable state object. `setState` merges, and notifies the listeners only if a value changed. */
export function createObservableState(initialState) {
  const listeners = new Set();
  let state = initialState;
  return {
    getState: () => state,
    setState(values) {
      const changedEntries = Object.entries(values).filter(([key, value]) => !isEqual(state[key], value));
      if (changedEntries.length === 0) return;
      state = { ...state, ...Object.fromEntries(changedEntries) };
      [...listeners].forEach((listener) => listener(state));
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}

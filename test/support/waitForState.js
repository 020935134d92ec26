import isMatch from "lodash/isMatch";

/** Resolves with the first state of `store` (a session manager or a sync engine) that includes `expectedValues`. */
export function waitForState(store, expectedValues) {
  return new Promise((resolve) => {
    function checkState() {
      if (!isMatch(store.getState(), expectedValues)) return;
      unsubscribe();
      resolve(store.getState());
    }
    const unsubscribe = store.subscribe(checkState);
    checkState();
  });
}

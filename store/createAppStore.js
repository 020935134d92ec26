import { combineSlices, configureStore } from "@reduxjs/toolkit";

import { filtersSlice } from "./filtersSlice";
import { replaceSessionState, sessionSlice } from "./sessionSlice";
import { replaceSyncState, syncSlice } from "./syncSlice";

/** Creates the store and keeps it in step with `sessionManager` and the signed-in user's sync engine. */
export function createAppStore(sessionManager) {
  const store = configureStore({ reducer: combineSlices(filtersSlice, sessionSlice, syncSlice) });
  let unsubscribeFromSync = null;

  function copySessionState() {
    const syncEngine = sessionManager.getWorkspace()?.syncEngine;
    const copySyncState = () => store.dispatch(replaceSyncState(syncEngine.getState()));
    unsubscribeFromSync?.();
    unsubscribeFromSync = syncEngine?.subscribe(copySyncState);
    if (syncEngine) {
      copySyncState();
    }
    store.dispatch(replaceSessionState(sessionManager.getState()));
  }

  sessionManager.subscribe(copySessionState);
  copySessionState();
  return store;
}

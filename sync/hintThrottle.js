// Hints arrive in proportion to the number of centres on the phone, and each pull costs battery and data.
const MIN_INTERVAL_MS_BY_ROLE = { worker: 2000, supervisor: 20_000, admin: 60_000 };

/** Turns hints into calls of `requestSync`: the first at once, and later ones merged into one call per interval. */
export function createHintThrottle({ requestSync, getRole }) {
  let isSyncDue = false;
  let intervalTimer = null;
  let spreadTimer = null;

  function syncIfAllowed() {
    if (!isSyncDue || intervalTimer) return;
    clearPendingHints();
    intervalTimer = setTimeout(() => {
      intervalTimer = null;
      syncIfAllowed();
    }, MIN_INTERVAL_MS_BY_ROLE[getRole()]);
    requestSync();
  }

  function markSyncDue() {
    isSyncDue = true;
    syncIfAllowed();
  }

  function clearPendingHints() {
    isSyncDue = false;
    clearTimeout(spreadTimer);
    spreadTimer = null;
  }

  return {
    /** A hint that went to many phones at once takes effect at a random time within `spreadSeconds`. */
    addHint(spreadSeconds) {
      if (spreadSeconds === 0) markSyncDue();
      else spreadTimer ??= setTimeout(markSyncDue, Math.random() * spreadSeconds * 1000);
    },

    cancel() {
      clearPendingHints();
      clearTimeout(intervalTimer);
      intervalTimer = null;
    },
  };
}

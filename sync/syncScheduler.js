import { addDays, toIndiaDate } from "../domain/calendar";

const SYNC_INTERVAL_MS = 15 * 60_000;
const WRITE_DELAY_MS = 1500;
const FIRST_RETRY_DELAY_MS = 5000;
const MAX_RETRY_DELAY_MS = 5 * 60_000;

export function getRetryDelay(failureCount) {
  const maxDelay = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  // Jitter spreads the retries of the many phones that one outage affects.
  return maxDelay * (0.5 + Math.random() / 2);
}

function getTimeUntilNextDay(currentTime) {
  return Date.parse(`${addDays(toIndiaDate(currentTime), 1)}T00:00:00+05:30`) - currentTime;
}

/** Calls `requestSync` at once and at every trigger, until `stop`. Periodic syncs and retries need the foreground. */
export function startSyncScheduler({ network, appState, getCurrentTime, requestSync, onOnlineChange }) {
  let isOnline = true;
  let isForeground = true;
  let failureCount = 0;
  let periodicTimer = null;
  let retryTimer = null;
  let writeTimer = null;

  function handleNetworkChange(isNowOnline) {
    const hasReconnected = isNowOnline && !isOnline;
    isOnline = isNowOnline;
    onOnlineChange(isOnline);
    if (!hasReconnected) return;
    failureCount = 0;
    requestSync();
  }

  function handleAppStateChange(isNowForeground) {
    const hasOpened = isNowForeground && !isForeground;
    isForeground = isNowForeground;
    if (!isForeground) [periodicTimer, retryTimer].forEach((timer) => clearTimeout(timer));
    if (hasOpened) requestSync();
  }

  const unsubscribeFunctions = [network.subscribe(handleNetworkChange), appState.subscribe(handleAppStateChange)];
  requestSync();

  return {
    scheduleAfterWrite() {
      writeTimer ??= setTimeout(() => {
        writeTimer = null;
        requestSync();
      }, WRITE_DELAY_MS);
    },

    schedulePeriodicSync() {
      clearTimeout(periodicTimer);
      if (!isForeground) return;
      periodicTimer = setTimeout(requestSync, Math.min(SYNC_INTERVAL_MS, getTimeUntilNextDay(getCurrentTime())));
    },

    /** Schedules a retry with a growing delay, or ends the backoff. Without a network, reconnection is the retry. */
    updateBackoff({ shouldRetry }) {
      clearTimeout(retryTimer);
      failureCount = shouldRetry && isOnline ? failureCount + 1 : 0;
      if (failureCount > 0 && isForeground) retryTimer = setTimeout(requestSync, getRetryDelay(failureCount));
    },

    stop() {
      unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
      [periodicTimer, retryTimer, writeTimer].forEach((timer) => clearTimeout(timer));
    },
  };
}

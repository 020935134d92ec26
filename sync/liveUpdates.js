import { listCentreDownloads } from "../database/centreDownloadRepository";
import { createHintThrottle } from "./hintThrottle";
import { getRetryDelay } from "./syncScheduler";

const CLOSE_CODE_UNAUTHORIZED = 4401;
// The server's limit.
const MAX_CENTRE_COUNT = 100;
// After a server restart every phone reconnects, and each pulls for the hints that it missed.
const RECONNECTION_SPREAD_SECONDS = 120;

/**
 * Keeps a WebSocket open while the app is in the foreground, online and holds a token, and syncs on its hints.
 * Sync does not depend on it. Returns the function that stops it.
 */
export function startLiveUpdates({ database, apiClient, syncEngine, services, getRole }) {
  const url = `${services.config.apiUrl.replace(/^http/, "ws").replace(/\/$/, "")}/live`;
  const throttle = createHintThrottle({ requestSync: syncEngine.syncNow, getRole });
  let isForeground = true;
  let failureCount = 0;
  let retryTimer = null;
  let connection = null;

  async function sendSubscription() {
    const openConnection = connection;
    if (!openConnection?.isOpen) return;
    const downloads = await listCentreDownloads(database);
    const centreIds = downloads.slice(0, MAX_CENTRE_COUNT).map(({ centreId }) => centreId);
    const message = JSON.stringify({ accessToken: apiClient.getAccessToken(), centreIds: centreIds.sort() });
    if (connection !== openConnection || message === connection.subscription) return;
    connection.subscription = message;
    connection.socket.send(message);
  }

  function updateSubscription() {
    sendSubscription().catch(services.crashReports.report);
  }

  function handleOpen() {
    connection.isOpen = true;
    updateSubscription();
  }

  function handleMessage({ data }) {
    const { type, spreadSeconds } = JSON.parse(data);
    if (type === "hint") throttle.addHint(spreadSeconds);
    if (type === "subscribed" && failureCount > 0) {
      failureCount = 0;
      throttle.addHint(RECONNECTION_SPREAD_SECONDS);
    }
  }

  function handleClose({ code }) {
    connection = null;
    failureCount += 1;
    retryTimer = setTimeout(() => {
      retryTimer = null;
      updateConnection();
    }, getRetryDelay(failureCount));
    // The sync either refreshes an expired token or finds that the session was revoked.
    if (code === CLOSE_CODE_UNAUTHORIZED) syncEngine.syncNow();
  }

  function connect() {
    const socket = services.webSockets.open(url);
    connection = { socket, isOpen: false, subscription: null };
    Object.assign(socket, { onopen: handleOpen, onmessage: handleMessage, onclose: handleClose });
  }

  function disconnect() {
    throttle.cancel();
    clearTimeout(retryTimer);
    retryTimer = null;
    failureCount = 0;
    if (!connection) return;
    Object.assign(connection.socket, { onopen: null, onmessage: null, onclose: null }).close();
    connection = null;
  }

  function updateConnection() {
    if (!isForeground || !syncEngine.getState().isOnline || !apiClient.getAccessToken()) disconnect();
    else if (!connection && !retryTimer) connect();
  }

  const unsubscribeFunctions = [
    services.appState.subscribe((isNowForeground) => {
      isForeground = isNowForeground;
      updateConnection();
    }),
    syncEngine.subscribe(updateConnection),
    database.subscribe(["centre_downloads"], updateSubscription),
  ];
  updateConnection();

  return () => {
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    disconnect();
  };
}

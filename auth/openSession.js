import { createApiClient } from "../api/createApiClient";
import { requestLogout } from "../api/sessionApi";
import { getSyncState, updateSyncState } from "../database/syncStateRepository";
import { createSyncEngine } from "../sync/syncEngine";

/**
 * Opens the database, API client and sync engine of one user. Returns null, with nothing left open, if there is no
 * `profile` and the database holds none.
 */
export async function openSession({
  services,
  connection,
  userStorage,
  sessionItem,
  userId,
  tokens: initialTokens,
  profile: serverProfile,
  onSynced,
  onRevoked,
}) {
  const database = await userStorage.openDatabase(userId);
  let tokens = initialTokens;
  let isClosed = false;
  let profile = null;
  try {
    if (serverProfile) await updateSyncState(database, { profile: serverProfile });
    ({ profile } = await getSyncState(database));
  } finally {
    if (!profile) await database.close();
  }
  if (!profile) return null;

  async function setTokens(newTokens) {
    tokens = newTokens;
    // A refresh can end after sign-out, and must not store the session again.
    if (!isClosed) await sessionItem.set({ userId, tokens });
  }

  const apiClient = createApiClient({
    ...connection,
    getTokens: () => tokens,
    onTokensRefreshed: setTokens,
    onSessionRevoked() {
      tokens = null;
      if (!isClosed) onRevoked();
    },
  });
  const syncEngine = createSyncEngine({ database, apiClient, services, onSynced });

  return {
    userId,
    profile,
    workspace: { database, apiClient, syncEngine },
    hasTokens: () => tokens !== null,
    setTokens,

    async close() {
      isClosed = true;
      await syncEngine.stop();
      await database.close();
    },

    async revokeTokens() {
      try {
        if (tokens) await requestLogout(apiClient);
      } catch (error) {
        // Sign-out works offline: the phone deletes the tokens, and they expire on the server.
        if (!["offline", "unauthenticated"].includes(error.code)) services.crashReports.report(error);
      } finally {
        tokens = null;
      }
    },
  };
}

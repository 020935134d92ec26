import { Mutex } from "async-mutex";
import sum from "lodash/sum";

import { createHttpClient } from "../api/httpClient";
import { RequestError } from "../api/RequestError";
import { requestLogin } from "../api/sessionApi";
import { countUnsynced } from "../database/queueRepository";
import { normalizeIdentifier } from "../domain/normalization";
import { startLiveUpdates } from "../sync/liveUpdates";
import { createObservableState } from "../utils/createObservableState";
import { createCredentialStore } from "./credentialStore";
import { createOfflineAccounts } from "./offlineAccounts";
import { openSession } from "./openSession";
import { SessionError } from "./SessionError";
import { createUserStorage } from "./userStorage";

const SIGNED_OUT_STATE = { status: "signedOut", profile: null, needsPassword: false, lockReason: null };

/**
 * Owns the session. Its state is `{ status: "loading" | "signedOut" | "signedIn" | "failed", profile, needsPassword,
 * lockReason: null | "expired" | "revoked" }`; `failed` means that storage did not open, and `restoreSession` retries.
 * A refused operation rejects with a SessionError. `adapter` replaces the transport of axios.
 */
export function createSessionManager({ services, adapter, getCurrentTime = () => Date.now() }) {
  const { crashReports } = services;
  const { getState, setState, subscribe } = createObservableState({ ...SIGNED_OUT_STATE, status: "loading" });
  const connection = { baseURL: services.config.apiUrl, adapter };
  const httpClient = createHttpClient(connection);
  const credentialStore = createCredentialStore(services.secureStorage);
  const sessionItem = credentialStore.getSessionItem();
  const accounts = createOfflineAccounts({ credentialStore, random: services.random, getCurrentTime });
  const userStorage = createUserStorage({ services, credentialStore, getCurrentTime });
  const mutex = new Mutex();
  let session = null;
  let unsubscribeFunctions = [];

  // Operations run one at a time, so a double tap or a revocation never interleaves with a sign-in or sign-out.
  const serializeCalls =
    (operation) =>
    (...parameters) =>
      mutex.runExclusive(() => operation(...parameters));

  function runForSession(expectedSession, operation) {
    mutex.runExclusive(() => session === expectedSession && operation()).catch(crashReports.report);
  }

  function publishProfile(profile) {
    crashReports.setUser({ id: profile.id, role: profile.role });
    setState({ status: "signedIn", profile, lockReason: null });
  }

  function publishNeedsPassword() {
    setState({ needsPassword: !session.hasTokens() && session.workspace.syncEngine.getState().isOnline });
  }

  async function endSession(lockReason = null) {
    const endedSession = session;
    unsubscribeFunctions.splice(0).forEach((unsubscribe) => unsubscribe());
    session = null;
    crashReports.setUser(null);
    setState({ ...SIGNED_OUT_STATE, lockReason });
    await endedSession?.close();
  }

  async function lockIfRequired() {
    const lockReason = await accounts.getLockReason(session.userId);
    if (lockReason) await endSession(lockReason);
  }

  async function revokeSession() {
    const { userId } = session;
    await endSession("revoked");
    await accounts.removeAccount(userId);
    await sessionItem.remove();
  }

  /** Returns false if the phone no longer has the user's profile. */
  async function beginSession({ userId, tokens, profile }) {
    const newSession = await openSession({
      services,
      connection,
      userStorage,
      sessionItem,
      userId,
      tokens,
      profile,
      onRevoked: () => runForSession(newSession, () => !newSession.hasTokens() && revokeSession()),
      onSynced: (syncedProfile) =>
        runForSession(newSession, () => {
          publishProfile(syncedProfile);
          return accounts.recordServerContact(syncedProfile);
        }),
    });
    if (!newSession) return false;

    session = newSession;
    const { syncEngine } = session.workspace;
    await syncEngine.start();
    unsubscribeFunctions = [
      syncEngine.subscribe(publishNeedsPassword),
      startLiveUpdates({
        ...session.workspace,
        services,
        getRole: () => (getState().profile ?? newSession.profile).role,
      }),
      services.appState.subscribe((isForeground) => isForeground && runForSession(newSession, lockIfRequired)),
    ];
    publishNeedsPassword();
    publishProfile(session.profile);
    return true;
  }

  async function restoreSession() {
    if (session) return;
    setState({ status: "loading" });
    try {
      const storedSession = await sessionItem.get();
      // An expired session stays stored, because a wrong clock can be the cause.
      const lockReason = storedSession && (await accounts.getLockReason(storedSession.userId));
      const hasBegun = storedSession && !lockReason && (await beginSession(storedSession));
      if (!hasBegun) setState({ ...SIGNED_OUT_STATE, lockReason });
    } catch (error) {
      crashReports.report(error);
      setState({ status: "failed" });
    }
  }

  async function adoptSession({ accessToken, refreshToken, profile }, password) {
    const tokens = { accessToken, refreshToken };
    if (session?.userId === profile.id) {
      await session.setTokens(tokens);
      await accounts.saveAccount(profile, password);
      publishNeedsPassword();
      session.workspace.syncEngine.syncNow();
      return;
    }
    if (session) await endSession();
    await accounts.saveAccount(profile, password);
    await sessionItem.set({ userId: profile.id, tokens });
    await beginSession({ userId: profile.id, tokens, profile });
  }

  /** Returns the server's session, or `{ failure }` if the server neither accepted nor rejected the credentials. */
  async function logIn({ identifier, password }) {
    try {
      return await requestLogin(httpClient, { identifier: normalizeIdentifier(identifier), password });
    } catch (error) {
      if (!(error instanceof RequestError)) throw error;
      if (error.code === "throttled") throw new SessionError("throttled");
      if (error.status === 401) await accounts.removeOutdatedAccount({ identifier, password });
      if (error.status === 401 || error.status === 400) throw new SessionError("wrongCredentials");
      return { failure: error.code };
    }
  }

  async function signIn(credentials) {
    if (session) return;
    const { failure, ...serverSession } = await logIn(credentials);
    if (!failure) return adoptSession(serverSession, credentials.password);

    const userId = await accounts.verifyCredentials(credentials);
    if (userId) await sessionItem.set({ userId, tokens: null });
    const hasBegun = userId && (await beginSession({ userId, tokens: null }));
    if (!hasBegun) throw new SessionError(failure === "offline" ? "firstSignInOffline" : "serverUnavailable");
  }

  async function confirmPassword(password) {
    if (!session) return;
    const { id, phone, email } = getState().profile;
    try {
      const { failure, ...serverSession } = await logIn({ identifier: phone || email, password });
      if (failure) throw new SessionError("serverUnavailable");
      if (serverSession.profile.id !== id) throw new SessionError("wrongCredentials");
      await adoptSession(serverSession, password);
    } finally {
      await lockIfRequired();
    }
  }

  async function signOut({ removeData = false } = {}) {
    if (!session) return;
    const endedSession = session;
    const unsyncedCount = sum(Object.values(await countUnsynced(session.workspace.database)));
    if (unsyncedCount > 0) throw new SessionError("unsyncedRecords", { unsyncedCount });

    // Closing can wait for a request's timeout, and an app killed meanwhile must not restore the session.
    await Promise.all([endSession(), sessionItem.remove()]);
    if (removeData) {
      await accounts.removeAccount(endedSession.userId);
      await userStorage.removeUserData(endedSession.userId);
    }
    await endedSession.revokeTokens();
  }

  return {
    getState,
    subscribe,
    /** Returns `{ database, apiClient, syncEngine }` while signed in, else null. */
    getWorkspace: () => session?.workspace ?? null,
    /** The axios instance for routes that need no token, such as accepting an invitation. */
    httpClient,
    restoreSession: serializeCalls(restoreSession),
    signIn: serializeCalls(signIn),
    /** Obtains tokens after an offline sign-in. */
    confirmPassword: serializeCalls(confirmPassword),
    /** Takes over a session that the server issued for an accepted invitation or a new password. */
    adoptSession: serializeCalls(adoptSession),
    signOut: serializeCalls(signOut),
    /** Releases the database and the timers. The stored session stays, as when the app is closed. */
    close: serializeCalls(() => endSession()),
  };
}

import { MILLISECONDS_PER_DAY } from "../domain/calendar";
import { normalizeIdentifier } from "../domain/normalization";
import { createVerifier, matchesVerifier } from "./passwordVerifier";
import { SessionError } from "./SessionError";

const MAX_OFFLINE_DURATION_MS = 30 * MILLISECONDS_PER_DAY;
const MAX_FAILED_ATTEMPT_COUNT = 5;

const listIdentifiers = ({ phone, email }) => [phone, email].filter(Boolean).map(normalizeIdentifier);

/** The stored account of each user who signed in on the phone, so that she can sign in without the server. */
export function createOfflineAccounts({ credentialStore, random, getCurrentTime }) {
  const isExpired = (account) => getCurrentTime() - account.lastContactTime > MAX_OFFLINE_DURATION_MS;

  async function saveContact(profile, account) {
    const identifiers = listIdentifiers(profile);
    await credentialStore
      .getAccountItem(profile.id)
      .set({ ...account, identifiers, lastContactTime: getCurrentTime() });
    for (const identifier of identifiers) await credentialStore.getIdentifierItem(identifier).set(profile.id);
  }

  async function findAccount(typedIdentifier) {
    const identifier = normalizeIdentifier(typedIdentifier);
    const userId = await credentialStore.getIdentifierItem(identifier).get();
    const account = userId && (await credentialStore.getAccountItem(userId).get());
    return account?.identifiers.includes(identifier) ? { userId, account } : null;
  }

  async function removeAccount(userId) {
    const account = await credentialStore.getAccountItem(userId).get();
    await credentialStore.getAccountItem(userId).remove();
    for (const identifier of account?.identifiers ?? []) {
      const identifierItem = credentialStore.getIdentifierItem(identifier);
      if ((await identifierItem.get()) === userId) await identifierItem.remove();
    }
  }

  return {
    removeAccount,

    /** Call it after the server accepted `password`. */
    async saveAccount(profile, password) {
      await saveContact(profile, { verifier: await createVerifier(password, random), failedAttemptCount: 0 });
    },

    /** Restarts the 30 days and adopts a changed phone number or e-mail address. */
    async recordServerContact(profile) {
      const account = await credentialStore.getAccountItem(profile.id).get();
      if (account) await saveContact(profile, account);
    },

    /** Returns why the user's cached session may not open, or null. */
    async getLockReason(userId) {
      const account = await credentialStore.getAccountItem(userId).get();
      if (!account) return "revoked";
      return isExpired(account) ? "expired" : null;
    },

    /** Returns the id of the user with these credentials, or null for an unknown identifier. */
    async verifyCredentials({ identifier, password }) {
      const { userId, account } = (await findAccount(identifier)) ?? {};
      if (!account) return null;
      if (isExpired(account) || account.failedAttemptCount >= MAX_FAILED_ATTEMPT_COUNT) {
        throw new SessionError("offlineLocked");
      }
      // The attempt is counted first, so that killing the app during the check gains nothing.
      const accountItem = credentialStore.getAccountItem(userId);
      await accountItem.set({ ...account, failedAttemptCount: account.failedAttemptCount + 1 });
      if (!(await matchesVerifier(password, account.verifier))) throw new SessionError("wrongCredentials");
      await accountItem.set({ ...account, failedAttemptCount: 0 });
      return userId;
    },

    /**
     * Call it after the server rejected the credentials. If the verifier would accept them, the account was
     * deactivated or its password changed, so the verifier is removed.
     */
    async removeOutdatedAccount({ identifier, password }) {
      const { userId, account } = (await findAccount(identifier)) ?? {};
      if (account && (await matchesVerifier(password, account.verifier))) await removeAccount(userId);
    },
  };
}

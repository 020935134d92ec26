import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex, utf8ToBytes } from "@noble/hashes/utils.js";

// A secure storage key allows few characters and is not encrypted, so an identifier appears only as a hash.
const hashIdentifier = (identifier) => bytesToHex(sha256(utf8ToBytes(identifier)));

/**
 * The JSON items in secure storage, each with `get()`, `set(value)` and `remove()`. A value must stay under 2 kB, so
 * the profile, which lists centres, is kept in the user's database.
 */
export function createCredentialStore(secureStorage) {
  const createItem = (key) => ({
    get: async () => JSON.parse(await secureStorage.getItem(key)),
    set: (value) => secureStorage.setItem(key, JSON.stringify(value)),
    remove: () => secureStorage.removeItem(key),
  });
  return {
    /** `{ userId, tokens }` of the signed-in user; `tokens` is null after an offline sign-in. */
    getSessionItem: () => createItem("session"),
    /** `{ name, key }` of the user's database. */
    getDatabaseItem: (userId) => createItem(`database.${userId}`),
    /** `{ identifiers, verifier, failedAttemptCount, lastContactTime }` */
    getAccountItem: (userId) => createItem(`account.${userId}`),
    /** The id of the user who has this normalized phone number or e-mail address. */
    getIdentifierItem: (identifier) => createItem(`identifier.${hashIdentifier(identifier)}`),
  };
}

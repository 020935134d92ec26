import { bytesToHex } from "@noble/hashes/utils.js";

import { clearCentreCache } from "../database/centreCache";
import { openUserDatabase } from "../database/openUserDatabase";
import { getSyncState, updateSyncState } from "../database/syncStateRepository";
import { removeUserPhotos } from "../sync/photoFiles";

const KEY_BYTE_COUNT = 32;

// The name is as random as the key: if the keystore loses a key, its unreadable file does not block the next sign-in.
async function getOrCreateDatabaseCredentials(databaseItem, random) {
  const storedCredentials = await databaseItem.get();
  if (storedCredentials) return storedCredentials;
  const credentials = { name: `${random.createUuid()}.db`, key: bytesToHex(random.getRandomBytes(KEY_BYTE_COUNT)) };
  await databaseItem.set(credentials);
  return credentials;
}

// An update can change how a cached value is computed.
function clearCacheAfterUpdate(database, appVersion) {
  return database.transaction(async (tx) => {
    if ((await getSyncState(tx)).appVersion === appVersion) return;
    await clearCentreCache(tx);
    await updateSyncState(tx, { appVersion });
  });
}

/** Each user's own encrypted database. */
export function createUserStorage({ services, credentialStore, getCurrentTime }) {
  const { sqlite, random, config } = services;
  return {
    async openDatabase(userId) {
      const { name, key } = await getOrCreateDatabaseCredentials(credentialStore.getDatabaseItem(userId), random);
      const database = await openUserDatabase({
        sqlite,
        name,
        key,
        userId,
        createUuid: random.createUuid,
        getCurrentTime,
      });
      try {
        await clearCacheAfterUpdate(database, config.appVersion);
      } catch (error) {
        await database.close();
        throw error;
      }
      return database;
    },

    /** The database must be closed. */
    async removeUserData(userId) {
      const databaseItem = credentialStore.getDatabaseItem(userId);
      await removeUserPhotos(services.files, userId);
      services.sharing.removeSharedFiles();
      await sqlite.deleteDatabase((await databaseItem.get()).name);
      await databaseItem.remove();
    },
  };
}

import { deleteDatabaseAsync, openDatabaseAsync } from "expo-sqlite";

// Neither Expo Go nor the browser has SQLCipher.
export const unencryptedSqlite = {
  openDatabase: ({ name }) => openDatabaseAsync(name),
  deleteDatabase: deleteDatabaseAsync,
};

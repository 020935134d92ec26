import { deleteDatabaseAsync, openDatabaseAsync } from "expo-sqlite";

async function openDatabase({ name, key }) {
  const driver = await openDatabaseAsync(name);
  // A raw hexadecimal key skips SQLCipher's key derivation, which takes seconds on a slow phone.
  await driver.execAsync(`PRAGMA key = "x'${key}'"`);
  if (!(await driver.getFirstAsync("PRAGMA cipher_version"))) {
    await driver.closeAsync();
    throw new Error(`Refusing to open database "${name}": this build of SQLite has no SQLCipher`);
  }
  return driver;
}

export const sqlite = { openDatabase, deleteDatabase: deleteDatabaseAsync };

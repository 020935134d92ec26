import { runInTransaction } from "./runInTransaction";

/** Applies each SQL script of `migrations` that the database lacks, in its own transaction. */
export async function applyMigrations(driver, migrations) {
  const [{ user_version: storedVersion }] = await driver.getAllAsync("PRAGMA user_version", []);
  if (storedVersion > migrations.length) {
    throw new Error(`Database user_version ${storedVersion} is newer than the supported version ${migrations.length}`);
  }
  for (let index = storedVersion; index < migrations.length; index += 1) {
    await runInTransaction(driver, () => driver.execAsync(`${migrations[index]}; PRAGMA user_version = ${index + 1}`));
  }
}

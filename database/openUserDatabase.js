import { Semaphore } from "async-mutex";
import snakeCase from "lodash/snakeCase";

import { applyMigrations } from "./applyMigrations";
import { MIGRATIONS } from "./migrations";
import { runInTransaction } from "./runInTransaction";

// cache_size: 16 MB, because SQLCipher decrypts a page at every cache miss.
// temp_store: a statement that stores a pulled page would otherwise write its rollback journal to a file.
const CONNECTION_SETTINGS = "PRAGMA journal_mode = WAL; PRAGMA cache_size = -16000; PRAGMA temp_store = MEMORY";
const MAX_CONCURRENT_READS = 16;
const WRITTEN_TABLE_PATTERN = /\b(?:INTO|UPDATE(?:\s+OR\s+\w+)?|DELETE\s+FROM)\s+(\w+)/i;

/**
 * @typedef {object} Database
 * @property {(sql: string, params?: unknown[]) => Promise<object[]>} query Reads rows.
 * @property {(sql: string, params?: unknown[], options?: { isDurable?: boolean }) => Promise<number>} run Runs one
 *   INSERT, UPDATE or DELETE and returns the number of changed rows. `options` are those of runInTransaction.
 * @property {<T>(callback: (tx: Database) => Promise<T>) => Promise<T>} transaction Inside `callback` use only `tx`:
 *   the outer database waits for the transaction to end. `tx.transaction` joins the open transaction.
 * @property {(tables: string[], listener: () => void) => () => void} subscribe Calls `listener` once after each commit
 *   that changed one of `tables` (table or collection names).
 * @property {string} userId
 * @property {() => string} createUuid
 * @property {() => number} getCurrentTime The device clock, in epoch milliseconds.
 */

/** @returns {Promise<Database & { close: () => Promise<void> }>} */
export async function openUserDatabase({ sqlite, name, key, userId, createUuid, getCurrentTime = () => Date.now() }) {
  const driver = await sqlite.openDatabase({ name, key });
  try {
    await driver.execAsync(CONNECTION_SETTINGS);
    await applyMigrations(driver, MIGRATIONS);
  } catch (error) {
    await driver.closeAsync();
    throw error;
  }

  // On a single connection, a statement that ran without the lock would join another caller's open transaction.
  // Reads share the lock, so that a screen's queries do not wait for each other's round trips to SQLite.
  const lock = new Semaphore(MAX_CONCURRENT_READS);
  const runShared = (callback) => lock.runExclusive(callback, { weight: 1 });
  const runExclusive = (callback) => lock.runExclusive(callback, { weight: MAX_CONCURRENT_READS });
  const subscriptions = new Set();
  const sharedMembers = { userId, createUuid, getCurrentTime, subscribe };

  function subscribe(tables, listener) {
    const subscription = { tables: tables.map((table) => snakeCase(table)), listener };
    subscriptions.add(subscription);
    return () => {
      subscriptions.delete(subscription);
    };
  }

  function notifySubscribers(changedTables) {
    for (const { tables, listener } of [...subscriptions]) {
      if (tables.some((table) => changedTables.has(table))) listener();
    }
  }

  function createTransactionHandle(changedTables) {
    const tx = {
      ...sharedMembers,
      query: (sql, params = []) => driver.getAllAsync(sql, params),
      async run(sql, params = []) {
        const { changes } = await driver.runAsync(sql, params);
        if (changes > 0) changedTables.add(sql.match(WRITTEN_TABLE_PATTERN)?.[1]);
        return changes;
      },
      transaction: (callback) => callback(tx),
    };
    return tx;
  }

  async function transaction(callback, options) {
    const changedTables = new Set();
    const tx = createTransactionHandle(changedTables);
    const result = await runExclusive(() => runInTransaction(driver, () => callback(tx), options));
    notifySubscribers(changedTables);
    return result;
  }

  return {
    ...sharedMembers,
    query: (sql, params = []) => runShared(() => driver.getAllAsync(sql, params)),
    run: (sql, params, options) => transaction((tx) => tx.run(sql, params), options),
    transaction,
    close: () => runExclusive(() => driver.closeAsync()),
  };
}

/**
 * Runs `callback` between BEGIN and COMMIT. The caller must have exclusive use of `driver`.
 *
 * A durable commit waits for the disk: one undone by a power cut would reuse a sequence number, which the server
 * ignores as a repeat. A power cut can undo any other commit, as a whole, until a durable one follows it.
 */
export async function runInTransaction(driver, callback, { isDurable = true } = {}) {
  await driver.execAsync(`PRAGMA synchronous = ${isDurable ? "FULL" : "NORMAL"}; BEGIN IMMEDIATE`);
  try {
    const result = await callback();
    await driver.execAsync("COMMIT");
    return result;
  } catch (error) {
    // After a full disk or an I/O error SQLite has rolled back already and rejects ROLLBACK; `error` is the cause.
    await Promise.allSettled([driver.execAsync("ROLLBACK")]);
    throw error;
  }
}

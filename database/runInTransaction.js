/** Runs `callback` between BEGIN and COMMIT. The caller must have exclusive use of `driver`. */
export async function runInTransaction(driver, callback) {
  await driver.execAsync("BEGIN IMMEDIATE");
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

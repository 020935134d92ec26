// Triggers delete a centre's cache rows whenever the centre or one of its records is written or removed.

// A lost cache row is computed again, so a query need not wait for the disk.
const CACHE_WRITE_OPTIONS = { isDurable: false };

async function readCachedValues(database, { centreIds, name, cacheKey }) {
  const rows = await database.query(
    `SELECT centre_id AS centreId, value FROM centre_cache
     WHERE centre_id IN (SELECT value FROM json_each(?)) AND name = ? AND cache_key = ? AND value IS NOT NULL`,
    [JSON.stringify(centreIds), name, cacheKey],
  );
  return new Map(rows.map(({ centreId, value }) => [centreId, value]));
}

// A placeholder row precedes the computation. A write during the computation deletes the placeholder, so the
// outdated result finds no row to fill.
async function computeMissingValues(database, { centreIds, name, cacheKey }, computeValue) {
  const computationId = database.createUuid();
  await database.run(
    "REPLACE INTO centre_cache (centre_id, name, cache_key, computation_id) SELECT value, ?, ?, ? FROM json_each(?)",
    [name, cacheKey, computationId, JSON.stringify(centreIds)],
    CACHE_WRITE_OPTIONS,
  );
  const jsonByCentreId = new Map();
  for (const centreId of centreIds)
    jsonByCentreId.set(centreId, JSON.stringify((await computeValue(centreId)) ?? null));
  await database.run(
    `UPDATE centre_cache SET value = computed.value FROM json_each(?) AS computed
     WHERE centre_id = computed.key AND name = ? AND computation_id = ?`,
    [JSON.stringify(Object.fromEntries(jsonByCentreId)), name, computationId],
    CACHE_WRITE_OPTIONS,
  );
  return jsonByCentreId;
}

/**
 * Returns a Map from each of `centreIds` to its derived value, calling `computeValue(centreId)` only on a cache miss.
 * A centre has one value per `name` (for example `summary:2027-01`). `cacheKey` is a string that holds every input
 * besides the centre's records (for example today's date); a different key recomputes. Values are stored as JSON.
 */
export async function getCachedCentreValues(database, { centreIds, name, cacheKey = "" }, computeValue) {
  const cachedValues = await readCachedValues(database, { centreIds, name, cacheKey });
  const missingIds = centreIds.filter((centreId) => !cachedValues.has(centreId));
  const computedValues =
    missingIds.length > 0
      ? await computeMissingValues(database, { centreIds: missingIds, name, cacheKey }, computeValue)
      : new Map();
  return new Map(centreIds.map((id) => [id, JSON.parse(cachedValues.get(id) ?? computedValues.get(id))]));
}

export async function clearCentreCache(database) {
  await database.run("DELETE FROM centre_cache");
}

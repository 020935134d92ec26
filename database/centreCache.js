import snakeCase from "lodash/snakeCase";

import { getWeekdayIndex } from "../domain/calendar";
import { isDiskFullError } from "../utils/isDiskFullError";

// When a centre or one of its records is written or removed, triggers delete the cache rows that depend on it.

const SOURCE_TABLES = ["centres", "beneficiaries", "entries", "home_visits", "monitoring_records", "daily_registers"];

/**
 * @typedef {object} CacheRequest
 * @property {string[]} centreIds
 * @property {string} name A centre has one value per name, such as `summary:2027-01`.
 * @property {string} [cacheKey] Holds every input besides the centre's records. A different key recomputes.
 * @property {string[]} [tables] The tables that the value depends on; by default all of SOURCE_TABLES.
 * @property {?string} [lastDate] Set if no entry, visit, inspection or register of a later date affects the value.
 */

// The parsed value of each cache row that was read, as `{ computationId, value }`, by database, name and centre id.
// It avoids transferring and parsing a sector's values again at every keystroke or write.
const parsedRowsByDatabase = new WeakMap();

function getParsedRows(database, name) {
  if (!parsedRowsByDatabase.has(database)) parsedRowsByDatabase.set(database, {});
  return (parsedRowsByDatabase.get(database)[name] ??= {});
}

async function readCachedValues(database, { centreIds, name, cacheKey }) {
  if (centreIds.length === 0) return new Map();
  const parsedRows = getParsedRows(database, name);
  // A concurrent read may replace members of parsedRows before the statement returns.
  const knownRows = { ...parsedRows };
  const knownIdsByCentreId = Object.fromEntries(centreIds.map((id) => [id, knownRows[id]?.computationId ?? null]));
  const rows = await database.query(
    `SELECT centre_id AS centreId, computation_id AS computationId,
            iif(computation_id = known.value, NULL, centre_cache.value) AS json
     FROM json_each(?) AS known CROSS JOIN centre_cache ON centre_id = known.key
     WHERE name = ? AND cache_key = ? AND centre_cache.value IS NOT NULL`,
    [JSON.stringify(knownIdsByCentreId), name, cacheKey],
  );
  for (const { centreId, computationId, json } of rows.filter(({ json }) => json !== null)) {
    knownRows[centreId] = { computationId, value: JSON.parse(json) };
    parsedRows[centreId] = knownRows[centreId];
  }
  return new Map(rows.map(({ centreId }) => [centreId, knownRows[centreId].value]));
}

// A lost cache row is computed again, so a query neither waits for the disk nor fails when the disk is full.
async function writeCacheRows(database, sql, params) {
  try {
    await database.run(sql, params, { isDurable: false });
  } catch (error) {
    if (!isDiskFullError(error)) throw error;
  }
}

// A placeholder row precedes the computation. A write during the computation deletes the placeholder, so the
// outdated result finds no row to fill.
async function computeMissingValues(database, request, computeValue) {
  const { centreIds, name, cacheKey, tables = SOURCE_TABLES, lastDate = null } = request;
  const computationId = database.createUuid();
  await writeCacheRows(
    database,
    `REPLACE INTO centre_cache (centre_id, name, cache_key, source_tables, last_date, computation_id)
     SELECT value, ?, ?, ?, ?, ? FROM json_each(?)`,
    [name, cacheKey, JSON.stringify(tables.map(snakeCase)), lastDate, computationId, JSON.stringify(centreIds)],
  );
  const jsonByCentreId = new Map();
  for (const centreId of centreIds) {
    jsonByCentreId.set(centreId, JSON.stringify((await computeValue(centreId)) ?? null));
  }
  await writeCacheRows(
    database,
    `UPDATE centre_cache SET value = computed.value FROM json_each(?) AS computed
     WHERE centre_id = computed.key AND name = ? AND computation_id = ?`,
    [JSON.stringify(Object.fromEntries(jsonByCentreId)), name, computationId],
  );
  // Parsing gives a computed value the same form as a cached one.
  return new Map([...jsonByCentreId].map(([centreId, json]) => [centreId, JSON.parse(json)]));
}

/**
 * Returns a Map from each of `centreIds` to its derived value, calling `computeValue(centreId)` only on a cache miss.
 * Values are stored as JSON. Callers share them, so treat them as read-only.
 *
 * @param {CacheRequest} request
 */
export async function getCachedCentreValues(database, { centreIds, cacheKey = "", ...request }, computeValue) {
  const cachedValues = await readCachedValues(database, { ...request, centreIds, cacheKey });
  const missingIds = centreIds.filter((centreId) => !cachedValues.has(centreId));
  const computedValues =
    missingIds.length > 0
      ? await computeMissingValues(database, { ...request, centreIds: missingIds, cacheKey }, computeValue)
      : new Map();
  const valuesByCentreId = new Map([...cachedValues, ...computedValues]);
  return new Map(centreIds.map((centreId) => [centreId, valuesByCentreId.get(centreId)]));
}

/**
 * Like getCachedCentreValues, for the result of `computeValue(database, { centreId, today })`. Each weekday has its own
 * row, so a value that is computed in advance does not replace today's.
 */
export function getDailyCentreValues(database, { name, tables, computeValue }, { centreIds, today }) {
  const request = { centreIds, name: `${name}:${getWeekdayIndex(today)}`, cacheKey: today, tables };
  return getCachedCentreValues(database, request, (centreId) => computeValue(database, { centreId, today }));
}

export async function clearCentreCache(database) {
  await database.run("DELETE FROM centre_cache");
}

import mapValues from "lodash/mapValues";
import memoize from "lodash/memoize";
import snakeCase from "lodash/snakeCase";

import { getCollection } from "./collections";

/**
 * A SELECT whose `body` column holds one JSON object per row.
 *
 * @typedef {{ sql: string, params: unknown[] }} Selection
 */

const toColumnName = memoize(snakeCase);

function getColumn({ name, columnFields }, field) {
  if (field !== "id" && !columnFields.includes(field)) {
    throw new Error(`Collection "${name}" has no column for field "${field}"`);
  }
  return toColumnName(field);
}

function buildCondition(column, value) {
  if (Array.isArray(value)) {
    return { sql: `${column} IN (SELECT value FROM json_each(?))`, params: [JSON.stringify(value)] };
  }
  if (value?.from && value?.to) return { sql: `${column} BETWEEN ? AND ?`, params: [value.from, value.to] };
  if (value?.from) return { sql: `${column} >= ?`, params: [value.from] };
  if (value?.to) return { sql: `${column} <= ?`, params: [value.to] };
  return { sql: `${column} IS ?`, params: [value] };
}

/** Returns the SQL expression of an object that has only `fields`. It reads their columns, and so parses no JSON. */
export function buildProjection(collection, fields) {
  const declaration = getCollection(collection);
  return `json_object(${fields.map((field) => `'${field}', ${getColumn(declaration, field)}`).join(", ")})`;
}

/**
 * Selects the non-deleted records that match every filter. With `fields`, each record has only those.
 * A key of `filters` is `id` or one of the collection's `columnFields`. Its value is a scalar or null (equal), an
 * array (any of), `{ from, to }` (inclusive; one bound may be omitted) or undefined (no filter).
 *
 * @returns {Selection}
 */
export function selectRecords(collection, filters = {}, { fields } = {}) {
  const declaration = getCollection(collection);
  const conditions = Object.entries(filters)
    .filter(([, value]) => value !== undefined)
    .map(([field, value]) => buildCondition(getColumn(declaration, field), value));
  const body = fields ? buildProjection(collection, fields) : "body";
  const whereClause = ["deleted = 0", ...conditions.map(({ sql }) => sql)].join(" AND ");
  return {
    sql: `SELECT ${body} AS body FROM ${declaration.table} WHERE ${whereClause}`,
    params: conditions.flatMap(({ params }) => params),
  };
}

/**
 * Returns the records of each selection under its name, in no particular order. One statement reads them all, because
 * every statement and every row costs a transfer from the native thread.
 *
 * @param {Record<string, Selection>} selectionsByName
 * @returns {Promise<Record<string, object[]>>}
 */
export async function queryRecordSets(database, selectionsByName) {
  const selections = Object.entries(selectionsByName);
  const columns = selections.map(([name, { sql }]) => `(SELECT group_concat(body) FROM (${sql})) AS "${name}"`);
  const params = selections.flatMap(([, selection]) => selection.params);
  const [row] = await database.query(`SELECT ${columns.join(", ")}`, params);
  return mapValues(row, (bodies) => JSON.parse(`[${bodies ?? ""}]`));
}

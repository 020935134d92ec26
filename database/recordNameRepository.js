import { getCollection } from "./collections";

const NAMED_COLLECTIONS = ["regions", "centres", "checklistTemplates", "beneficiaries", "users"];
const REFERENCE_FIELDS = [
  "beneficiaryId",
  "centreId",
  "motherId",
  "parentId",
  "presentChildIds",
  "previousRecordId",
  "regionId",
  "templateId",
  "updatedBy",
];

/** A live query that calls getReferencedNames subscribes to these tables. */
export const NAME_TABLES = NAMED_COLLECTIONS.map((collection) => getCollection(collection).table);

/**
 * Returns `{ [id]: name }` for the records and users that `records` refer to, deleted ones included.
 * An id that is not on this phone has no key.
 */
export async function getReferencedNames(database, records) {
  const ids = new Set(records.flatMap((record) => REFERENCE_FIELDS.flatMap((field) => record[field] ?? [])));
  const selections = NAME_TABLES.map((table) => `SELECT id, body ->> 'name' AS name FROM ${table} WHERE id IN ids`);
  const rows = await database.query(`WITH ids AS (SELECT value FROM json_each(?)) ${selections.join(" UNION ALL ")}`, [
    JSON.stringify([...ids]),
  ]);
  return Object.fromEntries(rows.map(({ id, name }) => [id, name]));
}

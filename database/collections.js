import snakeCase from "lodash/snakeCase";

// isWritable:    the phone may push records of the collection.
// isDirectory:   pulled for the user's whole scope; the other collections are pulled per centre.
// columnFields:  record fields that have a column of the same name in snake_case.
// centreSource:  the parent record that supplies `centreId`.
// Parents precede their children, because this is also the push order.
const DECLARATIONS = [
  { name: "regions", isWritable: true, isDirectory: true, columnFields: ["parentId", "name"] },
  { name: "centres", isWritable: true, isDirectory: true, columnFields: ["regionId", "code", "name"] },
  { name: "checklistTemplates", isWritable: true, isDirectory: true, columnFields: ["regionId"] },
  {
    name: "beneficiaries",
    isWritable: true,
    isDirectory: false,
    columnFields: ["centreId", "type", "status", "name", "dob", "motherId", "previousRecordId"],
  },
  {
    name: "entries",
    isWritable: true,
    isDirectory: false,
    columnFields: ["centreId", "beneficiaryId", "kind", "date"],
    centreSource: { collection: "beneficiaries", idField: "beneficiaryId" },
  },
  {
    name: "homeVisits",
    isWritable: true,
    isDirectory: false,
    columnFields: ["centreId", "beneficiaryId", "date", "nextDueDate", "isEnteredInError", "updatedAt"],
    centreSource: { collection: "beneficiaries", idField: "beneficiaryId" },
  },
  {
    name: "monitoringRecords",
    isWritable: true,
    isDirectory: false,
    columnFields: ["centreId", "date", "templateId", "score", "updatedAt"],
  },
  {
    name: "dailyRegisters",
    isWritable: true,
    isDirectory: false,
    columnFields: ["centreId", "date", "isOpen", "hasSnack", "hasHotMeal"],
  },
  { name: "users", isWritable: false, isDirectory: true, columnFields: ["regionId", "role", "name"] },
  { name: "conflicts", isWritable: false, isDirectory: true, columnFields: ["recordId"] },
  { name: "centreSummaries", isWritable: false, isDirectory: true, columnFields: ["centreId", "month"] },
];

export const COLLECTIONS = DECLARATIONS.map((declaration) => ({ ...declaration, table: snakeCase(declaration.name) }));
export const WRITABLE_COLLECTIONS = COLLECTIONS.filter(({ isWritable }) => isWritable);
export const DIRECTORY_COLLECTIONS = COLLECTIONS.filter(({ isDirectory }) => isDirectory);
export const CENTRE_COLLECTIONS = COLLECTIONS.filter(({ isDirectory }) => !isDirectory);

export function getCollection(name) {
  const collection = COLLECTIONS.find((candidate) => candidate.name === name);
  if (!collection) throw new Error(`Unknown collection "${name}"`);
  return collection;
}

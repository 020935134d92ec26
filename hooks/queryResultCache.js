import pull from "lodash/pull";

const MAX_ENTRY_COUNT = 24;

// The entries of each user's database, the oldest first.
const entriesByDatabase = new WeakMap();

function findEntry(database, { queryFunction, serializedParams }) {
  return entriesByDatabase
    .get(database)
    ?.find((entry) => entry.queryFunction === queryFunction && entry.serializedParams === serializedParams);
}

/** Returns the data that `storeQueryResult` keeps for `query`, else undefined. */
export function findQueryResult(database, query) {
  return findEntry(database, query)?.data;
}

/** Keeps the `data` of `{ queryFunction, serializedParams, tables }` until one of `tables` changes. */
export function storeQueryResult(database, query, data) {
  const entries = entriesByDatabase.get(database) ?? [];
  entriesByDatabase.set(database, entries);
  findEntry(database, query)?.remove();

  const entry = { ...query, data, remove };
  const unsubscribe = database.subscribe(query.tables, remove);

  function remove() {
    pull(entries, entry);
    unsubscribe();
  }

  entries.push(entry);
  if (entries.length > MAX_ENTRY_COUNT) {
    entries[0].remove();
  }
}

import { getCollection } from "../database/collections";
import { getRecord } from "../database/recordRepository";
import { useLiveQuery } from "./useLiveQuery";

const loadRecord = (database, { collection, id }) => getRecord(database, collection, id);

/** A live query of one record. Its data is null when the record is not on this phone. */
export function useRecord(collection, id) {
  return useLiveQuery(loadRecord, { collection, id }, [getCollection(collection).table]);
}

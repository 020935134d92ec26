import { COLLECTIONS } from "../../database/collections";

/** Returns the in-memory data of one stand-in server. A row is `{ record, changedAt, deviceId }`. */
export function createMemoryStore() {
  const rowsByCollection = new Map(COLLECTIONS.map(({ name }) => [name, new Map()]));
  const passwordsByUserId = new Map();
  let lastChangeTime = 0;

  /** Strictly increasing, so a pull never repeats or skips a row that was written in the same millisecond. */
  function takeChangeTime() {
    lastChangeTime = Math.max(Date.now(), lastChangeTime + 1);
    return new Date(lastChangeTime).toISOString();
  }

  const getRow = (collection, id) => rowsByCollection.get(collection).get(id);
  const listRows = (collection) => [...rowsByCollection.get(collection).values()];

  function saveRecord(collection, record, deviceId = null) {
    rowsByCollection.get(collection).set(record.id, { record, changedAt: takeChangeTime(), deviceId });
  }

  /** Inserts `{ <collection>: [record] }` without validation. A user record also carries its `password`. */
  function loadRecords({ users = [], ...recordsByCollection }) {
    for (const { password, ...user } of users) {
      passwordsByUserId.set(user.id, password);
      saveRecord("users", user);
    }
    for (const [collection, records] of Object.entries(recordsByCollection)) {
      for (const record of records) saveRecord(collection, record);
    }
  }

  return {
    getRow,
    listRows,
    getRecord: (collection, id) => getRow(collection, id)?.record,
    listRecords: (collection) => listRows(collection).map(({ record }) => record),
    saveRecord,
    loadRecords,
    takeChangeTime,
    getPassword: (userId) => passwordsByUserId.get(userId),
    /** The highest accepted sequence number, by "<deviceId>/<record id>". */
    sequenceNumbers: new Map(),
    /** Counts the moves of centres and regions; it is every user's `scopeVersion`, since no route here changes an assignment. */
    moveCount: 0,
  };
}

import { getDraft, removeDraft, saveDraft } from "../../database/draftRepository";
import { saveRecord } from "../../database/recordRepository";
import { createSqlite } from "../support/sqliteDriver";
import { openTestDatabase } from "../support/testDatabase";

let database;
beforeEach(async () => {
  database = await openTestDatabase();
});

function failAfter(write) {
  return database.transaction(async (tx) => {
    await write(tx);
    throw new Error("Aborted");
  });
}

test("rolls a nested transaction back with its outer transaction", async () => {
  const failing = failAfter((tx) => tx.transaction((nestedTx) => saveDraft(nestedTx, "form", 1)));

  await expect(failing).rejects.toThrow("Aborted");
  expect(await getDraft(database, "form")).toBeNull();
});

test("keeps a concurrent statement out of a transaction that rolls back", async () => {
  await Promise.allSettled([failAfter((tx) => saveDraft(tx, "first", 1)), saveDraft(database, "second", 2)]);

  expect(await getDraft(database, "second")).toBe(2);
});

test("hides the writes of an open transaction from a concurrent read", async () => {
  let read;

  await Promise.allSettled([
    failAfter(async (tx) => {
      await saveDraft(tx, "form", 1);
      read = getDraft(database, "form");
    }),
  ]);

  expect(await read).toBeNull();
});

test("notifies once per commit, and only the subscribers of a changed table", async () => {
  const [visitListener, entryListener] = [jest.fn(), jest.fn()];
  database.subscribe(["homeVisits", "sync_queue"], visitListener);
  database.subscribe(["entries"], entryListener);

  await saveRecord(database, "homeVisits", { centreId: "centre-1" });

  expect(visitListener).toHaveBeenCalledTimes(1);
  expect(entryListener).not.toHaveBeenCalled();
});

test("does not notify after a rollback or a statement that changes no row", async () => {
  const listener = jest.fn();
  database.subscribe(["drafts"], listener);

  await Promise.allSettled([failAfter((tx) => saveDraft(tx, "form", 1)), removeDraft(database, "form")]);

  expect(listener).not.toHaveBeenCalled();
});

test("keeps a draft after reopening", async () => {
  const sqlite = createSqlite();
  const firstConnection = await openTestDatabase({ sqlite });
  await saveDraft(firstConnection, "form", { name: "Asha" });
  await firstConnection.close();

  expect(await getDraft(await openTestDatabase({ sqlite }), "form")).toEqual({ name: "Asha" });
});

test("commits durably after a write that opted out of durability", async () => {
  const SYNCHRONOUS_FULL = 2;
  await database.run("DELETE FROM centre_cache", [], { isDurable: false });

  const rows = await database.transaction((tx) => tx.query("PRAGMA synchronous"));

  expect(rows).toEqual([{ synchronous: SYNCHRONOUS_FULL }]);
});

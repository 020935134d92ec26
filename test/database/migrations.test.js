import { applyMigrations } from "../../database/applyMigrations";
import { COLLECTIONS } from "../../database/collections";
import { listRecords } from "../../database/recordRepository";
import { createSqlite } from "../support/sqliteDriver";
import { openTestDatabase } from "../support/testDatabase";

describe("applyMigrations", () => {
  const FIRST_MIGRATION = "CREATE TABLE notes (text); INSERT INTO notes VALUES ('kept')";
  let driver;
  beforeEach(async () => {
    driver = await createSqlite().openDatabase({ name: "test.db" });
    await applyMigrations(driver, [FIRST_MIGRATION]);
  });

  test("applies only the missing migrations and keeps the data", async () => {
    await applyMigrations(driver, [FIRST_MIGRATION, "ALTER TABLE notes ADD COLUMN author"]);

    expect(await driver.getAllAsync("SELECT * FROM notes", [])).toEqual([{ text: "kept", author: null }]);
    expect(await driver.getAllAsync("PRAGMA user_version", [])).toEqual([{ user_version: 2 }]);
  });

  test("leaves the database unchanged when a migration fails", async () => {
    await expect(applyMigrations(driver, [FIRST_MIGRATION, "DELETE FROM notes; INVALID"])).rejects.toThrow("syntax");

    expect(await driver.getAllAsync("SELECT * FROM notes", [])).toEqual([{ text: "kept" }]);
    expect(await driver.getAllAsync("PRAGMA user_version", [])).toEqual([{ user_version: 1 }]);
  });

  test("rejects a database written by a newer app", async () => {
    await expect(applyMigrations(driver, [])).rejects.toThrow("user_version 1 is newer");
  });
});

describe("the migrated schema", () => {
  test.each(COLLECTIONS)("has a column for each column field of $name", async ({ name, table, columnFields }) => {
    const database = await openTestDatabase();
    const filters = Object.fromEntries(columnFields.map((field) => [field, field]));
    await database.run(`INSERT INTO ${table} (id, body) VALUES ('id', ?)`, [JSON.stringify(filters)]);

    expect(await listRecords(database, name, filters)).toEqual([filters]);
  });

  test.each([
    ["entries", "centre_id"],
    ["entries", "beneficiary_id"],
    ["home_visits", "centre_id"],
    ["home_visits", "beneficiary_id"],
  ])("reads %s by %s through an index", async (table, column) => {
    const database = await openTestDatabase();

    const [plan] = await database.query(`EXPLAIN QUERY PLAN SELECT body FROM ${table} WHERE ${column} = 'id'`);

    expect(plan.detail).toContain("USING INDEX");
  });
});

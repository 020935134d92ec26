import { randomUUID } from "node:crypto";

import { openUserDatabase } from "../../database/openUserDatabase";
import { createSqlite } from "./sqliteDriver";

export const TEST_USER_ID = "00000000-0000-4000-8000-000000000001";

/** Opens an empty, migrated database in memory. Fill it with `storePulledRecords` or `saveRecord`. */
export function openTestDatabase(overrides = {}) {
  return openUserDatabase({
    sqlite: createSqlite(),
    name: "test.db",
    key: "0".repeat(64),
    userId: TEST_USER_ID,
    createUuid: () => randomUUID(),
    ...overrides,
  });
}

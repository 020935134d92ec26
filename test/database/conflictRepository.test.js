import { countUnreviewedConflicts } from "../../database/conflictRepository";
import { getConflictOverview } from "../../database/syncOverviewRepository";
import { createTestId } from "../support/factories";
import { openCentreDatabase } from "./openCentreDatabase";

const buildConflict = (collection) => ({ id: createTestId(), collection, winningVersion: {}, losingVersion: {} });

test("skips a conflict in a collection that only a newer server knows", async () => {
  const database = await openCentreDatabase({ conflicts: [buildConflict("stockItems"), buildConflict("entries")] });

  expect((await getConflictOverview(database)).conflicts).toMatchObject([{ collection: "entries" }]);
  expect(await countUnreviewedConflicts(database)).toBe(1);
});

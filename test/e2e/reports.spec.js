import { randomUUID } from "node:crypto";

import { addMonths, getToday } from "../../domain/calendar";
import { signInToApi } from "../support/apiSession";
import { buildChild, buildGrowthEntry } from "../support/factories";
import { createTestSector } from "../support/testSector";
import { expect, test } from "./support/fixtures";

test("an administrator drills down from her region's figure to the child behind it", async ({ openPhone, server }) => {
  const { centres, accounts } = await createTestSector(server);
  const today = getToday();
  const childFields = { centreId: centres[0].id, dob: addMonths(today, -24), registrationDate: today };
  const child = buildChild({ id: randomUUID(), name: "Asha Kumari", ...childFields });
  const entry = buildGrowthEntry({ id: randomUUID(), beneficiaryId: child.id, date: today, data: { muacCm: 11 } });
  const worker = await signInToApi(server, accounts.worker);
  await worker.pushRecords({ beneficiaries: [child], entries: [{ ...entry, centreId: child.centreId }] });
  const phone = await openPhone(accounts.admin);

  await phone.openTab("Reports");
  await phone.getRow("Nutrition status").click();
  await phone.getButton("Severe: 1").click();
  await phone.getRow(centres[0].name).click();

  await expect(phone.getRow("Asha Kumari")).toBeVisible();
});

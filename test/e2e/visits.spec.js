import { randomUUID } from "node:crypto";

import { addDays, getToday } from "../../domain/calendar";
import { signInToApi } from "../support/apiSession";
import { buildPregnantWoman } from "../support/factories";
import { createTestSector } from "../support/testSector";
import { expect, test } from "./support/fixtures";

async function createSectorWithOverdueVisit(server) {
  const { centres, accounts } = await createTestSector(server);
  const woman = buildPregnantWoman({
    id: randomUUID(),
    centreId: centres[0].id,
    name: "Kavita Yadav",
    lmpDate: addDays(getToday(), -120),
    registrationDate: addDays(getToday(), -40),
  });
  await server.loadRecords({ beneficiaries: [woman] });
  return accounts.worker;
}

async function pullVisits(server, account) {
  const session = await signInToApi(server, account);
  return (await session.pullAll()).changes.homeVisits;
}

test("a visit is saved without GPS and with a warning when location is denied", async ({ openPhone, server }) => {
  const worker = await createSectorWithOverdueVisit(server);
  const phone = await openPhone(worker, { permissions: [] });

  await phone.getRow("Kavita Yadav").first().click();
  await expect(phone.getText("You can still save without GPS.")).toBeVisible();
  await phone.getField("Findings").fill("Takes her iron tablets");
  await phone.getButton("Save visit").click();

  await expect(phone.getText(/^Saved without GPS/)).toBeVisible();
  await expect
    .poll(() => pullVisits(server, worker))
    .toMatchObject([{ findings: "Takes her iron tablets", lat: null, lng: null }]);
});

test("an offline visit completes the due row and syncs with its GPS stamp", async ({ openPhone, server }) => {
  const worker = await createSectorWithOverdueVisit(server);
  const geolocation = { latitude: 27.0361, longitude: 81.1669, accuracy: 10 };
  const phone = await openPhone(worker, { permissions: ["geolocation"], geolocation });
  await phone.setOnline(false);
  await phone.openTab("Visits");

  await phone.getRow(/Kavita Yadav.*days late/).click();
  await expect(phone.getText("Location found")).toBeVisible();
  await phone.getButton("Save visit").click();

  await expect(phone.getText("No visit is due")).toBeVisible();
  await phone.getRadio("Done").click();
  await expect(phone.getRow(/Kavita Yadav.*Pregnancy visit/)).toBeVisible();
  await phone.setOnline(true);
  await expect.poll(() => pullVisits(server, worker)).toMatchObject([{ lat: 27.0361, lng: 81.1669 }]);
});

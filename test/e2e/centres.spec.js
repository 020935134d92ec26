import { randomUUID } from "node:crypto";
import sharp from "sharp";

import { signInToApi } from "../support/apiSession";
import { createTestSector } from "../support/testSector";
import { fillNewCentre, GPS_OPTIONS, openCentre, takePhoto } from "./support/centreActions";
import { expect, test } from "./support/fixtures";

const SYNC_TIMEOUT = { timeout: 60_000 };

const getPhoto = (phone) => phone.getButton("Open photo").locator("img[src^='blob:']");

async function downloadCentrePhoto(api, centreId) {
  const { photoKey } = await api.pullRecord("centres", centreId);
  return api.http.get(`/media/${photoKey}`, { responseType: "arraybuffer" });
}

async function saveCentrePhoto(phone, size) {
  await openCentre(phone, "Rampur 1");
  await phone.getButton("Edit centre").click();
  await takePhoto(phone, size);
  await phone.getButton("Save").click();
}

test("a centre created offline with a photo and GPS appears with both on a second device", async ({
  server,
  openPhone,
}) => {
  const { accounts } = await createTestSector(server);
  const phone = await openPhone(accounts.admin, GPS_OPTIONS);
  await phone.setOnline(false);
  await fillNewCentre(phone, { name: "Naya Gaon", code: "0042", regionName: "Dewa" });
  await takePhoto(phone);
  await phone.getButton("Use my location").click();
  await expect(phone.getText("Accurate to 12 m")).toBeVisible();
  await phone.getButton("Save").click();
  await expect(phone.getText("Waiting to upload")).toBeVisible();

  await phone.setOnline(true);
  await expect(phone.getText("Waiting to upload")).toBeHidden(SYNC_TIMEOUT);
  const secondPhone = await openPhone(accounts.admin);
  await openCentre(secondPhone, "Naya Gaon");

  await expect(secondPhone.getText("27.03610, 81.16690")).toBeVisible();
  await expect(getPhoto(secondPhone)).toHaveJSProperty("naturalWidth", 1280);
});

test("records sync while /media fails, and the photo follows later", async ({ server, openPhone }) => {
  const { accounts, centres } = await createTestSector(server);
  const api = await signInToApi(server, accounts.coworker);
  const phone = await openPhone(accounts.worker);
  await phone.page.route("**/media", (route) =>
    route.fulfill({ status: 503, json: { code: "unavailable" }, headers: { "access-control-allow-origin": "*" } }),
  );
  const failedUpload = phone.page.waitForResponse("**/media", SYNC_TIMEOUT);

  await saveCentrePhoto(phone, { width: 600, height: 800 });
  await failedUpload;

  expect((await api.pullRecord("centres", centres[0].id)).photoKey).not.toBeNull();
  expect((await downloadCentrePhoto(api, centres[0].id)).status).toBe(404);
  await expect(phone.getText("Waiting to upload")).toBeVisible();

  await phone.page.unroute("**/media");
  await expect(phone.getText("Waiting to upload")).toBeHidden(SYNC_TIMEOUT);

  const { data } = await downloadCentrePhoto(api, centres[0].id);
  expect(await sharp(data).metadata()).toMatchObject({ format: "jpeg", width: 600, height: 800 });
  expect(phone.errors.splice(0)).toEqual([expect.stringContaining("POST /media failed")]);
});

test("a photo in a draft survives a restart", async ({ server, openPhone }) => {
  const { accounts } = await createTestSector(server);
  const phone = await openPhone(accounts.worker);
  await openCentre(phone, "Rampur 1");
  await phone.getButton("Edit centre").click();
  await takePhoto(phone, { width: 1500, height: 3000 });
  // Opening the camera writes the draft at once; the app is then killed with the camera open.
  await phone.getButton("Change photo").click();
  await Promise.all([phone.page.waitForEvent("filechooser"), phone.getButton("Take a photo").click()]);

  await phone.restart();
  await phone.getButton("Back to the form").click(SYNC_TIMEOUT);

  await expect(getPhoto(phone)).toHaveJSProperty("naturalHeight", 1280);
  await expect(phone.getButton("Take it again")).toBeVisible();
});

test("a code that two offline phones chose is refused once, and can be corrected", async ({ server, openPhone }) => {
  const { accounts, sector } = await createTestSector(server);
  const api = await signInToApi(server, accounts.admin);
  const phone = await openPhone(accounts.admin);
  await phone.setOnline(false);
  await fillNewCentre(phone, { name: "Naya Gaon", code: "ab7", regionName: "Dewa" });
  await phone.getButton("Save").click();
  await api.pushRecords({ centres: [{ id: randomUUID(), name: "Purana Gaon", code: "AB7", regionId: sector.id }] });

  await phone.setOnline(true);
  await phone.getButton("Change the code").click(SYNC_TIMEOUT);
  await phone.getField("Centre code").fill("ab8");
  await phone.getButton("Save").click();

  await expect
    .poll(async () => (await api.pullAll()).changes.centres, SYNC_TIMEOUT)
    .toContainEqual(expect.objectContaining({ name: "Naya Gaon", code: "ab8" }));
});

test("acceptance 8: a worker sees only her centres, and a forged push is refused", async ({ server, openPhone }) => {
  const { accounts, centres } = await createTestSector(server);
  const phone = await openPhone(accounts.worker);

  await phone.openTab("Centres");
  await expect(phone.getRow(centres[0].code)).toBeVisible();
  await expect(phone.getText(/^1\scentre$/)).toBeVisible();
  await expect(phone.getText("Devipur")).toHaveCount(0);
  await expect(phone.getButton("New centre")).toHaveCount(0);

  const api = await signInToApi(server, accounts.worker);
  const payload = { ...centres[1], name: "Forged name" };
  const result = await api.pushChanges([
    { collection: "centres", id: payload.id, payload, updatedAt: new Date().toISOString() },
  ]);

  expect(result).toMatchObject({ accepted: [], errors: [{ id: payload.id, status: 403 }] });
  const ownerApi = await signInToApi(server, accounts.otherWorker);
  expect((await ownerApi.pullRecord("centres", payload.id)).name).toBe("Devipur");
});

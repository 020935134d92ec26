import { createApiClient } from "../../api/createApiClient";
import { saveDraft } from "../../database/draftRepository";
import { discardRefusedPhoto, listUnuploadedPhotos, retryRefusedPhoto } from "../../database/mediaRepository";
import { storePulledRecords } from "../../database/pulledRecordRepository";
import { countUnsynced } from "../../database/queueRepository";
import { getRecord, saveRecord, updateRecord } from "../../database/recordRepository";
import { loadPhoto, removeUnusedPhotos, storePickedPhoto } from "../../sync/photoFiles";
import { uploadPhotos } from "../../sync/uploadPhotos";
import { buildChild, buildVisit } from "../support/factories";
import { CAPTIVE_PORTAL_PAGE, createFakeAdapter } from "../support/fakeAdapter";
import { createFakeFiles } from "../support/fakeMediaServices";
import { createFakeServices } from "../support/fakeServices";
import { openTestDatabase } from "../support/testDatabase";

const TWO_DAYS_MS = 2 * 86_400_000;
const REMOTE_KEY = "3f2b8c1e-7d4a-4e6b-9a35-0c1d2e3f4a5b";
const REMOTE_PATH = `/media/${REMOTE_KEY}`;

let context, database, adapter, upload, files, currentTime;

const buildReply = (status, body) => ({ status, headers: {}, body: JSON.stringify(body) });
const capturePhoto = () => storePickedPhoto(context, "file:///cache/camera.jpg");
const countPendingPhotos = async () => (await countUnsynced(database)).pendingPhotoCount;

/** Saves a child with a new photo, as if the server had accepted the record. */
async function saveSyncedChildWithPhoto() {
  const child = await saveRecord(database, "beneficiaries", buildChild({ photoKey: await capturePhoto() }));
  await database.run("DELETE FROM sync_queue");
  return child;
}

beforeEach(async () => {
  currentTime = Date.parse("2026-06-15T06:30:00Z");
  database = await openTestDatabase({ getCurrentTime: () => currentTime });
  adapter = createFakeAdapter({
    [REMOTE_PATH]: () => ({ data: Uint8Array.of(1, 2, 3).buffer }),
    "/auth/refresh": () => ({ data: { accessToken: "access-2", refreshToken: "refresh-2", profile: { id: "user" } } }),
  });
  let tokens = { accessToken: "access-1", refreshToken: "refresh-1" };
  const apiClient = createApiClient({
    adapter,
    getTokens: () => tokens,
    onTokensRefreshed: (renewed) => (tokens = renewed),
  });
  upload = jest.fn(async (blob, { fields }) => buildReply(201, { key: fields.key }));
  files = createFakeFiles({ upload });
  context = { database, apiClient, services: createFakeServices({ files }), signal: new AbortController().signal };
});

describe("a captured photo", () => {
  test("does not count as unsynced until a record uses it", async () => {
    await capturePhoto();

    expect(await countPendingPhotos()).toBe(0);
  });

  test("belongs to the record that is saved with it", async () => {
    const key = await capturePhoto();

    const visit = await saveRecord(database, "homeVisits", buildVisit({ photoKeys: [key] }));

    expect(await listUnuploadedPhotos(database)).toMatchObject([
      { key, ownerType: "homeVisits", owner: visit, errorCode: null },
    ]);
  });

  test("is not uploaded once it is taken off its record", async () => {
    const child = await saveSyncedChildWithPhoto();

    await updateRecord(database, "beneficiaries", child.id, { photoKey: null });

    expect(await countPendingPhotos()).toBe(0);
  });
});

describe("uploadPhotos", () => {
  test("sends the owner and marks the photo as uploaded", async () => {
    const child = await saveSyncedChildWithPhoto();

    await uploadPhotos(context);

    expect(upload.mock.calls[0][1].fields).toEqual({
      key: child.photoKey,
      ownerType: "beneficiaries",
      ownerId: child.id,
    });
    expect(await countPendingPhotos()).toBe(0);
  });

  test("waits until the owner has reached the server", async () => {
    await saveRecord(database, "beneficiaries", buildChild({ photoKey: await capturePhoto() }));

    await uploadPhotos(context);

    expect(upload).not.toHaveBeenCalled();
  });

  test("repeats the upload with a refreshed token after a 401", async () => {
    await saveSyncedChildWithPhoto();
    upload.mockResolvedValueOnce(buildReply(401, { code: "unauthorized" }));

    await uploadPhotos(context);

    expect(upload.mock.calls.map(([, { headers }]) => headers.Authorization)).toEqual([
      "Bearer access-1",
      "Bearer access-2",
    ]);
  });

  test.each([
    ["a lost connection", () => Promise.reject(new Error("Network error")), "offline"],
    ["status 503", async () => buildReply(503, {}), "server"],
    ["a captive portal", async () => ({ status: 200, headers: {}, body: CAPTIVE_PORTAL_PAGE.data }), "offline"],
    ["a reply without the key", async () => buildReply(200, {}), "server"],
  ])("keeps the photo waiting after %s", async (description, reply, expectedCode) => {
    await saveSyncedChildWithPhoto();
    upload.mockImplementation(reply);

    await expect(uploadPhotos(context)).rejects.toMatchObject({ code: expectedCode });

    expect(await listUnuploadedPhotos(database)).toMatchObject([{ errorCode: null }]);
  });

  test("records a refusal and continues with the other photos", async () => {
    await saveSyncedChildWithPhoto();
    await saveSyncedChildWithPhoto();
    upload.mockResolvedValueOnce(buildReply(403, { code: "forbidden" }));

    await uploadPhotos(context);

    expect(await listUnuploadedPhotos(database)).toMatchObject([{ errorCode: "forbidden" }]);
  });

  test("records that a file is missing", async () => {
    await saveSyncedChildWithPhoto();
    files.bytesByPath.clear();

    await uploadPhotos(context);

    expect(await listUnuploadedPhotos(database)).toMatchObject([{ errorCode: "fileMissing" }]);
  });
});

describe("a refused photo", () => {
  let child;

  beforeEach(async () => {
    child = await saveSyncedChildWithPhoto();
    upload.mockResolvedValueOnce(buildReply(400, { code: "invalid" }));
    await uploadPhotos(context);
  });

  test("is uploaded again after a retry", async () => {
    await retryRefusedPhoto(database, child.photoKey);
    await uploadPhotos(context);

    expect(await countPendingPhotos()).toBe(0);
  });

  test("leaves its record when it is discarded", async () => {
    await discardRefusedPhoto(database, child.photoKey);

    expect(await countPendingPhotos()).toBe(0);
    expect((await getRecord(database, "beneficiaries", child.id)).photoKey).toBeNull();
  });
});

describe("loadPhoto", () => {
  test("downloads a photo once, with the token", async () => {
    await loadPhoto(context, REMOTE_KEY);
    const uri = await loadPhoto(context, REMOTE_KEY);

    expect(uri).toContain(REMOTE_KEY);
    expect(adapter.listRequests(REMOTE_PATH)).toMatchObject([{ authorization: "Bearer access-1" }]);
  });

  test("returns null while the server does not have the photo", async () => {
    adapter.handlers[REMOTE_PATH] = () => ({ status: 404, data: new ArrayBuffer(0) });

    expect(await loadPhoto(context, REMOTE_KEY)).toBeNull();
  });

  test("does not store a captive portal's page as the photo", async () => {
    adapter.handlers[REMOTE_PATH] = () => CAPTIVE_PORTAL_PAGE;

    await expect(loadPhoto(context, REMOTE_KEY)).rejects.toMatchObject({ code: "offline" });

    expect(files.bytesByPath.size).toBe(0);
  });
});

describe("removeUnusedPhotos", () => {
  async function countFilesAfterCleanUp(elapsedMs = TWO_DAYS_MS) {
    currentTime += elapsedMs;
    await removeUnusedPhotos(context);
    return files.bytesByPath.size;
  }

  async function downloadChildPhoto() {
    const child = buildChild({ photoKey: REMOTE_KEY });
    await storePulledRecords(database, { beneficiaries: [child] });
    await loadPhoto(context, REMOTE_KEY);
    return child;
  }

  test("removes the photo of a discarded form", async () => {
    await capturePhoto();

    expect(await countFilesAfterCleanUp()).toBe(0);
  });

  test("keeps a photo that was just captured", async () => {
    await capturePhoto();

    expect(await countFilesAfterCleanUp(60_000)).toBe(1);
  });

  test("keeps a photo that a draft uses", async () => {
    await saveDraft(database, "centre:new", { photoKey: await capturePhoto() });

    expect(await countFilesAfterCleanUp()).toBe(1);
  });

  test("keeps a photo that is not uploaded, even when its record has left the phone", async () => {
    await saveSyncedChildWithPhoto();
    await database.run("DELETE FROM beneficiaries");

    expect(await countFilesAfterCleanUp()).toBe(1);
  });

  test("keeps a downloaded photo that its record uses", async () => {
    await downloadChildPhoto();

    expect(await countFilesAfterCleanUp()).toBe(1);
  });

  test.each([
    ["uses another photo", { photoKey: null }],
    ["is deleted", { deleted: true }],
  ])("removes a downloaded photo whose record %s", async (description, fields) => {
    const child = await downloadChildPhoto();
    await storePulledRecords(database, { beneficiaries: [{ ...child, ...fields }] });

    expect(await countFilesAfterCleanUp()).toBe(0);
  });
});

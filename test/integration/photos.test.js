import { randomUUID } from "node:crypto";
import sharp from "sharp";

import { uploadBlob } from "../../dev/standIns/uploadBlob";
import { loadPhoto, storePickedPhoto } from "../../sync/photoFiles";
import { createHttpClient } from "../support/apiSession";
import { createSignedInDevice } from "../support/device";
import { createFakeFiles } from "../support/fakeMediaServices";
import { setUpSyncScenario } from "../support/syncScenario";
import { CONTRACT_SERVERS, setUpContractFixture } from "./contract/contractFixture";

const encodeJpeg = (background) =>
  sharp({ create: { width: 64, height: 48, channels: 3, background } })
    .jpeg()
    .toBuffer();

describe.each(CONTRACT_SERVERS)("photos on %s", (serverName, startServer) => {
  const fixture = setUpContractFixture(startServer);
  const devices = [];
  let photoBytes, photoKey;

  async function openDevice(accountKey) {
    const files = createFakeFiles({ upload: uploadBlob });
    devices.push(await createSignedInDevice(fixture.server, fixture.accounts[accountKey], { files }));
    return devices.at(-1);
  }

  async function postPhoto(accountKey, ownerId, bytes, key = photoKey) {
    const body = new FormData();
    Object.entries({ key, ownerType: "centres", ownerId }).forEach(([name, value]) => body.append(name, value));
    body.append("file", new Blob([bytes]), "photo.jpg");
    return (await fixture.signIn(accountKey)).http.post("/media", body);
  }

  const downloadPhoto = (http) => http.get(`/media/${photoKey}`, { responseType: "arraybuffer" });

  beforeEach(async () => {
    const worker = await openDevice("worker");
    photoBytes = await encodeJpeg("green");
    worker.services.files.bytesByUri.set("camera.jpg", photoBytes);
    photoKey = await storePickedPhoto(worker, "camera.jpg");
    await worker.updateRecord("centres", fixture.centres[0].id, { photoKey });
    await worker.sync();
  });
  afterEach(() => Promise.all(devices.splice(0).map((device) => device.close())));

  test("a photo saved offline reaches another device of the centre", async () => {
    const coworker = await openDevice("coworker");

    await coworker.whileOnline(() => loadPhoto(coworker, photoKey));

    expect([...coworker.services.files.bytesByPath.values()]).toEqual([new Uint8Array(photoBytes)]);
  });

  test("a user of another centre cannot read it", async () => {
    const { http } = await fixture.signIn("otherWorker");

    expect((await downloadPhoto(http)).status).toBe(404);
  });

  test.each([
    ["its own centre", 0],
    ["her centre", 1],
  ])("a user of another centre cannot replace it by naming %s as the owner", async (description, centreIndex) => {
    const response = await postPhoto("otherWorker", fixture.centres[centreIndex].id, await encodeJpeg("red"));

    expect(response.status).toBe(403);
    expect((await downloadPhoto((await fixture.signIn("coworker")).http)).data).toEqual(photoBytes);
  });

  test("it is not reachable without a token", async () => {
    expect((await downloadPhoto(createHttpClient(fixture.server))).status).toBe(401);
  });

  test.each([
    ["that is no image", Buffer.from("plain text"), 400, "invalid"],
    ["over 5 MB", Buffer.alloc(6 * 1024 * 1024), 413, "tooLarge"],
  ])("a file %s is refused", async (description, bytes, status, code) => {
    const response = await postPhoto("worker", fixture.centres[0].id, bytes, randomUUID());

    expect(response).toMatchObject({ status, data: { code } });
  });

  test("it leaves the phone when the user signs out and removes her data", async () => {
    const [worker] = devices;

    await worker.sessionManager.signOut({ removeData: true });

    expect(worker.services.files.bytesByPath.size).toBe(0);
  });
});

describe("after a reassignment", () => {
  const scenario = setUpSyncScenario();

  test("the photos of the former centre leave the phone", async () => {
    const files = createFakeFiles({ upload: uploadBlob });
    const device = await createSignedInDevice(scenario.server, scenario.accounts.worker, { files });
    files.bytesByUri.set("camera.jpg", await encodeJpeg("green"));
    await device.updateRecord("centres", scenario.centres[0].id, {
      photoKey: await storePickedPhoto(device, "camera.jpg"),
    });
    await device.sync();
    expect(files.bytesByPath.size).toBe(1);

    await scenario.reassignWorker("worker", scenario.centres[1]);
    await device.sync();
    await device.close();

    expect(files.bytesByPath.size).toBe(0);
  });
});

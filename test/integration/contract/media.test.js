import { randomUUID } from "node:crypto";
import sharp from "sharp";
import { createHttpClient } from "../../support/apiSession";
import { CONTRACT_SERVERS, setUpContractFixture } from "./contractFixture";

const createJpeg = (background, width = 64, height = 48) =>
  sharp({ create: { width, height, channels: 3, background } })
    .jpeg()
    .toBuffer();

describe.each(CONTRACT_SERVERS)("photos on %s", (_, startServer) => {
  const fixture = setUpContractFixture(startServer);
  let key;
  let photo;

  beforeEach(async () => {
    key = randomUUID();
    photo = await createJpeg("green");
  });

  async function uploadAs(accountKey, bytes, fields) {
    const form = new FormData();
    const allFields = { key, ownerType: "centres", ownerId: fixture.centres[0].id, ...fields };
    for (const [name, value] of Object.entries(allFields)) form.append(name, value);
    form.append("file", new Blob([bytes], { type: "image/jpeg" }), "photo.jpg");
    return (await fixture.signIn(accountKey)).http.post("/media", form);
  }

  async function downloadAs(accountKey) {
    return (await fixture.signIn(accountKey)).http.get(`/media/${key}`, { responseType: "arraybuffer" });
  }

  test("returns an uploaded photo to another user of the centre", async () => {
    await uploadAs("worker", photo);

    const { status, headers, data } = await downloadAs("coworker");

    expect([status, headers["content-type"]]).toEqual([200, "image/jpeg"]);
    expect(await sharp(data).metadata()).toMatchObject({ width: 64, height: 48 });
  });

  test("confirms a second upload of a key without overwriting the first", async () => {
    await uploadAs("worker", photo);
    const firstDownload = await downloadAs("worker");

    const { status } = await uploadAs("worker", await createJpeg("red"));

    expect(status).toBe(200);
    expect((await downloadAs("worker")).data).toEqual(firstDownload.data);
  });

  test("hides a photo from a user of another centre", async () => {
    await uploadAs("worker", photo);
    const { http } = await fixture.signIn("otherWorker");

    expect(await http.get(`/media/${key}`)).toMatchObject({ status: 404, data: { code: "notFound" } });
  });

  test("refuses a download without a token", async () => {
    await uploadAs("worker", photo);

    expect((await createHttpClient(fixture.server).get(`/media/${key}`)).status).toBe(401);
  });

  test("refuses an upload for another centre's record", async () => {
    expect((await uploadAs("otherWorker", photo)).status).toBe(403);
  });

  test("refuses an upload whose owner has not arrived", async () => {
    const response = await uploadAs("worker", photo, { ownerType: "beneficiaries", ownerId: randomUUID() });

    expect(response).toMatchObject({ status: 409, data: { code: "missingParent" } });
  });

  test("refuses a key that is not a UUID", async () => {
    expect((await uploadAs("worker", photo, { key: "photo-1" })).status).toBe(400);
  });

  test("refuses a file that is not an image", async () => {
    expect((await uploadAs("worker", Buffer.from("plain text"))).status).toBe(400);
  });

  test("refuses an image of more than 25 megapixels", async () => {
    expect((await uploadAs("worker", await createJpeg("green", 5001, 5000))).status).toBe(413);
  });

  test("refuses a file of more than 5 MB", async () => {
    expect((await uploadAs("worker", Buffer.concat([photo, Buffer.alloc(5 * 1024 * 1024)]))).status).toBe(413);
  });
});

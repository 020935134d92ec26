import fs from "node:fs/promises";
import path from "node:path";
import express from "express";
import multer from "multer";
import sharp from "sharp";
import { validate as isUuid } from "uuid";
import { getScope, isVisible } from "./scope";

const MAX_FILE_BYTES = 5 * 1024 * 1024;
const MAX_PIXEL_COUNT = 25_000_000;
const OWNER_TYPES = ["centres", "beneficiaries", "homeVisits", "monitoringRecords"];
const IMAGE_FORMATS = ["jpeg", "png", "webp"];

/** Returns the image header of `buffer`, or null if it is not a JPEG, PNG or WebP. */
async function readImageMetadata(buffer) {
  try {
    const metadata = await sharp(buffer, { limitInputPixels: false }).metadata();
    return IMAGE_FORMATS.includes(metadata.format) ? metadata : null;
  } catch {
    return null;
  }
}

/** Returns the router of /media, which keeps its files in `mediaDirectory`. */
export function createMediaRoutes(store, mediaDirectory) {
  const photosByKey = new Map();
  const parseUpload = multer({ limits: { fileSize: MAX_FILE_BYTES } }).single("file");
  const canAccess = (user, { ownerType, ownerId }) =>
    isVisible(store, getScope(store, user), ownerType, store.getRecord(ownerType, ownerId));

  const router = express.Router();

  router.post("/media", parseUpload, async (request, response) => {
    const refuse = (status, code) => response.status(status).json({ code });
    const { key, ownerType, ownerId } = request.body ?? {};
    if (!isUuid(key) || !OWNER_TYPES.includes(ownerType) || !request.file) return refuse(400, "invalid");
    if (!store.getRecord(ownerType, ownerId)) return refuse(409, "missingParent");
    const isReadOnly = request.user.role === "worker" && ownerType === "monitoringRecords";
    if (isReadOnly || !canAccess(request.user, { ownerType, ownerId })) return refuse(403, "forbidden");
    const metadata = await readImageMetadata(request.file.buffer);
    if (!metadata) return refuse(400, "invalid");
    if (metadata.width * metadata.height > MAX_PIXEL_COUNT) return refuse(413, "tooLarge");
    const storedPhoto = photosByKey.get(key);
    if (storedPhoto) return storedPhoto.ownerId === ownerId ? response.json({ key }) : refuse(403, "forbidden");

    await fs.writeFile(path.join(mediaDirectory, key), request.file.buffer);
    photosByKey.set(key, { ownerType, ownerId, format: metadata.format });
    response.status(201).json({ key });
  });

  router.get("/media/:key", (request, response) => {
    const photo = photosByKey.get(request.params.key);
    if (!photo || !canAccess(request.user, photo)) return response.status(404).json({ code: "notFound" });
    response.type(photo.format).sendFile(request.params.key, { root: mediaDirectory });
  });

  router.use((error, request, response, next) => {
    if (!(error instanceof multer.MulterError)) return next(error);
    const isTooLarge = error.code === "LIMIT_FILE_SIZE";
    response.status(isTooLarge ? 413 : 400).json({ code: isTooLarge ? "tooLarge" : "invalid" });
  });

  return router;
}

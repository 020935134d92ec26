import { Semaphore } from "async-mutex";
import difference from "lodash/difference";

import { requestPhoto } from "../api/mediaApi";
import { addDownloadedPhoto, addUnattachedPhoto, removeUnusedPhotoRows } from "../database/mediaRepository";
import { MILLISECONDS_PER_DAY } from "../domain/calendar";

// A photo's row is written before its file, and the clean-up lists files before it reads rows. So it never deletes a
// file that is being added.

// Covers a form that is open and has not saved its draft yet.
const UNATTACHED_GRACE_PERIOD_MS = MILLISECONDS_PER_DAY;
// About 200 MB.
const MAX_CACHED_PHOTO_COUNT = 1000;
const downloadSemaphore = new Semaphore(2);

const getPhotoDirectory = (userId) => `photos/${userId}`;
const getPhotoPath = (userId, key) => `${getPhotoDirectory(userId)}/${key}.jpg`;

/** Compresses the picked image at `uri` into the document directory and returns its new key. */
export async function storePickedPhoto({ database, services }, uri) {
  const compressedUri = await services.photos.compressPhoto(uri).finally(services.photos.removePickedFiles);
  const key = database.createUuid();
  const localUri = getPhotoPath(database.userId, key);
  await addUnattachedPhoto(database, { key, localUri });
  await services.files.moveFile(compressedUri, localUri);
  return key;
}

/**
 * Returns the URI of a photo on this phone, downloading it first if needed, or null if the server does not have it.
 * Aborting `signal` skips a download that has not started, as for a row that scrolled out of view.
 */
export async function loadPhoto({ database, apiClient, services: { files }, signal }, key) {
  const localUri = getPhotoPath(database.userId, key);

  async function downloadPhoto() {
    if (signal?.aborted || (await files.getUri(localUri))) return;
    const bytes = await requestPhoto(apiClient, key);
    if (!bytes) return;
    await addDownloadedPhoto(database, { key, localUri });
    await files.writeBytes(localUri, bytes);
  }

  const storedUri = await files.getUri(localUri);
  if (storedUri) return storedUri;
  await downloadSemaphore.runExclusive(downloadPhoto);
  return files.getUri(localUri);
}

/** A background task: removes the photos that are out of scope, replaced, or left over from a discarded form. */
export async function removeUnusedPhotos({ database, services: { files } }) {
  const storedPaths = await files.listPaths(getPhotoDirectory(database.userId));
  const usedPaths = await removeUnusedPhotoRows(database, {
    capturedBefore: database.getCurrentTime() - UNATTACHED_GRACE_PERIOD_MS,
    maxCachedCount: MAX_CACHED_PHOTO_COUNT,
  });
  for (const path of difference(storedPaths, usedPaths)) await files.removeFile(path);
}

export function getPhotoByteCount(files, userId) {
  return files.getDirectorySize(getPhotoDirectory(userId));
}

export async function removeUserPhotos(files, userId) {
  for (const path of await files.listPaths(getPhotoDirectory(userId))) await files.removeFile(path);
}

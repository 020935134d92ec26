import { requestPhotoUpload } from "../api/mediaApi";
import { getNextUpload, markPhotoRefused, markPhotoUploaded } from "../database/mediaRepository";

// A repeated upload would get the same code, so the user decides whether to retry or discard the photo.
const REFUSAL_CODES = ["forbidden", "invalid", "tooLarge", "missingParent"];

async function uploadPhoto({ database, apiClient, services: { files }, signal }, photo) {
  if (!(await files.getUri(photo.localUri))) return markPhotoRefused(database, photo.key, "fileMissing");
  try {
    await requestPhotoUpload(apiClient, files, photo, signal);
  } catch (error) {
    if (!REFUSAL_CODES.includes(error.code)) throw error;
    return markPhotoRefused(database, photo.key, error.code);
  }
  return markPhotoUploaded(database, photo.key);
}

/** A background task: uploads the waiting photos one at a time. A transient failure throws, so that it is retried. */
export async function uploadPhotos(context) {
  let photo = await getNextUpload(context.database);
  while (photo) {
    await uploadPhoto(context, photo);
    photo = await getNextUpload(context.database);
  }
}

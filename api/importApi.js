import { RequestError } from "./RequestError";

/** @typedef {import("./schema").components["schemas"]} Schemas */

const MAX_FILE_BYTES = 5 * 1024 * 1024;
// Covers the upload of the largest file on a slow connection.
const IMPORT_TIMEOUT_MS = 300_000;

async function postFile(apiClient, path, file, fields = {}) {
  if (file.size > MAX_FILE_BYTES) {
    throw new RequestError(`The file has ${file.size} bytes; the limit is ${MAX_FILE_BYTES}`, { code: "tooLarge" });
  }
  const body = new FormData();
  body.append("file", file.formDataValue);
  for (const [name, value] of Object.entries(fields)) body.append(name, String(value));
  // Without this header axios labels React Native's FormData as URL-encoded, which Android refuses to send.
  const headers = { "Content-Type": "multipart/form-data" };
  return (await apiClient.post(path, body, { headers, timeout: IMPORT_TIMEOUT_MS })).data;
}

/** @returns {Promise<Schemas["ImportColumns"]>} */
export function requestImportColumns(apiClient, file) {
  return postFile(apiClient, "/imports/columns", file);
}

/** @returns {Promise<Schemas["ImportPreview"]>} */
export function requestImportPreview(apiClient, file, indexesByField) {
  return postFile(apiClient, "/imports/preview", file, indexesByField);
}

/**
 * @param {Schemas["ImportedWorker"][]} workers
 * @returns {Promise<Schemas["WorkerCode"][]>}
 */
export async function requestWorkerImport(apiClient, workers) {
  return (await apiClient.post("/imports/workers", { workers }, { timeout: IMPORT_TIMEOUT_MS })).data;
}

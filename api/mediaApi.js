import { AxiosError } from "axios";

import { RequestError } from "./RequestError";

// A photo of 300 kB takes about a minute on a 2G connection.
const MEDIA_TIMEOUT_MS = 120_000;

// As an axios adapter, the file system's upload gets the client's access token, refresh and error handling.
function createUploadAdapter(apiClient, files, path, fields) {
  return async (config) => {
    const signal = AbortSignal.any([config.signal, AbortSignal.timeout(MEDIA_TIMEOUT_MS)]);
    const headers = { Authorization: config.headers.get("Authorization") };
    const result = await files
      .uploadFile(path, { url: apiClient.getUri(config), headers, fields, signal })
      .catch((error) => Promise.reject(AxiosError.from(error, AxiosError.ERR_NETWORK, config)));

    const response = { status: result.status, headers: result.headers, data: result.body, config };
    if (config.validateStatus(response.status)) return response;
    throw new AxiosError(`Status ${response.status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
  };
}

/** Resolves only when the server has confirmed `photo.key`. */
export async function requestPhotoUpload(apiClient, files, { key, localUri, ownerType, ownerId }, signal) {
  const adapter = createUploadAdapter(apiClient, files, localUri, { key, ownerType, ownerId });
  const { data } = await apiClient.post("/media", null, { adapter, signal });
  if (data?.key !== key) throw new RequestError("POST /media returned a malformed body", { code: "server" });
}

/** Returns the bytes of a photo, or null if the server has none under `key` for this user. */
export async function requestPhoto(apiClient, key) {
  try {
    const { data } = await apiClient.get(`/media/${key}`, { responseType: "arraybuffer", timeout: MEDIA_TIMEOUT_MS });
    return new Uint8Array(data);
  } catch (error) {
    if (error.status === 404) return null;
    throw error;
  }
}

import { getDraft, removeDraft, saveDraft } from "./draftRepository";

// The marker exists while the camera or gallery is open, so it remains only if the system kills the app there.
const MARKER_KEY = "openCapture";

/** @returns {Promise<{ formKey: string, route?: { name: string, params?: object } } | null>} */
export function getOpenCapture(database) {
  return getDraft(database, MARKER_KEY);
}

export function saveOpenCapture(database, capture) {
  return saveDraft(database, MARKER_KEY, capture);
}

export function removeOpenCapture(database) {
  return removeDraft(database, MARKER_KEY);
}

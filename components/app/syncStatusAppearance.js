/** The icon and tone of a record or photo that has not reached the server. */
export const APPEARANCE_BY_SYNC_STATUS = {
  pending: { icon: "cloud-upload-outline", tone: "moderate" },
  refused: { icon: "alert-circle", tone: "severe" },
};

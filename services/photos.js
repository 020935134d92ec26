import { Directory, Paths } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";

import { getPermissionStatus } from "./permissionStatus";

const MAX_SIDE_PIXELS = 1280;
const JPEG_QUALITY = 0.7;
// Quality 1 makes the picker hand over the original, so the photo is encoded only once.
const PICKER_OPTIONS = { mediaTypes: ["images"], quality: 1 };

const getPickedUri = (result) => result?.assets?.[0]?.uri ?? null;

/** Returns the URI of a temporary JPEG copy without the original's metadata. A small photo is not enlarged. */
async function compressPhoto(uri) {
  const context = ImageManipulator.manipulate(uri);
  // The decoded image has the EXIF rotation applied, which the size that the picker reports may lack.
  const original = await context.renderAsync();
  const longSide = original.width >= original.height ? "width" : "height";
  if (original[longSide] > MAX_SIDE_PIXELS) context.resize({ [longSide]: MAX_SIDE_PIXELS });
  const resized = await context.renderAsync();
  try {
    return (await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
  } finally {
    [context, original, resized].forEach((sharedObject) => sharedObject.release());
  }
}

/** The picker never deletes its full-size copies, which keep the EXIF position. Android makes two of a camera photo. */
function removePickedFiles() {
  const directory = new Directory(Paths.cache, "ImagePicker");
  if (directory.exists) directory.delete();
}

/** The pickers resolve with a URI, or null when the user cancels. The system gallery needs no permission. */
export const photos = {
  requestCameraPermission: async () => getPermissionStatus(await ImagePicker.requestCameraPermissionsAsync()),
  takePhoto: async () => getPickedUri(await ImagePicker.launchCameraAsync(PICKER_OPTIONS)),
  choosePhoto: async () => getPickedUri(await ImagePicker.launchImageLibraryAsync(PICKER_OPTIONS)),
  /** The result of a picker during which Android killed the app. It can be read once. */
  getPendingPhoto: async () => getPickedUri(await ImagePicker.getPendingResultAsync()),
  compressPhoto,
  removePickedFiles,
};

import { Directory, Paths } from "expo-file-system";
import { Image } from "expo-image";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";
import { Platform } from "react-native";

import { getPermissionStatus } from "./permissionStatus";

const MAX_SIDE_PIXELS = 1280;
const JPEG_QUALITY = 0.7;
const ANDROID_10_API_LEVEL = 29;
// Quality 1 makes the picker hand over the original, so the photo is encoded only once.
const PICKER_OPTIONS = { mediaTypes: ["images"], quality: 1 };

const getPickedUri = (result) => result?.assets?.[0]?.uri ?? null;

async function requestCameraPermission() {
  const status = getPermissionStatus(await ImagePicker.requestCameraPermissionsAsync());
  // Before Android 10, the picker rejects unless the app may also write to external storage.
  const needsStorage = Platform.OS === "android" && Platform.Version < ANDROID_10_API_LEVEL;
  if (status !== "granted" || !needsStorage) return status;
  return getPermissionStatus(await ImagePicker.requestMediaLibraryPermissionsAsync());
}

/** Returns the URI of a temporary JPEG copy without the original's metadata. A small photo is not enlarged. */
async function compressPhoto(uri) {
  // Given a URI, the manipulator decodes every pixel: 48 MB for 12 megapixels. This loader subsamples as it decodes.
  const source = await Image.loadAsync(uri, { maxWidth: MAX_SIDE_PIXELS, maxHeight: MAX_SIDE_PIXELS });
  const context = ImageManipulator.manipulate(source);
  // The rendered image has its size in pixels, with the EXIF rotation applied.
  const decoded = await context.renderAsync();
  const longSide = decoded.width >= decoded.height ? "width" : "height";
  if (decoded[longSide] > MAX_SIDE_PIXELS) context.resize({ [longSide]: MAX_SIDE_PIXELS });
  const resized = await context.renderAsync();
  try {
    return (await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
  } finally {
    [source, context, decoded, resized].forEach((sharedObject) => sharedObject.release());
  }
}

/** Deletes the picker's full-size copies, which keep the EXIF position, and the copy that the image loader cached. */
async function removePickedFiles() {
  const directory = new Directory(Paths.cache, "ImagePicker");
  if (directory.exists) directory.delete();
  await Image.clearDiskCache();
}

/** The pickers resolve with a URI, or null when the user cancels. The system gallery needs no permission. */
export const photos = {
  requestCameraPermission,
  takePhoto: async () => getPickedUri(await ImagePicker.launchCameraAsync(PICKER_OPTIONS)),
  choosePhoto: async () => getPickedUri(await ImagePicker.launchImageLibraryAsync(PICKER_OPTIONS)),
  /** The result of a picker during which Android killed the app. It can be read once. */
  getPendingPhoto: async () => getPickedUri(await ImagePicker.getPendingResultAsync()),
  compressPhoto,
  removePickedFiles,
};

import { Directory } from "expo-file-system";
import { Image } from "expo-image";
import { ImageManipulator } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";
import { Platform } from "react-native";

import { photos } from "../../services/photos";

jest.mock("expo-file-system", () => ({ Directory: jest.fn(), Paths: { cache: "file:///cache" } }));
jest.mock("expo-image", () => ({ Image: { loadAsync: jest.fn(), clearDiskCache: jest.fn() } }));
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));
jest.mock("expo-image-picker", () => ({
  requestCameraPermissionsAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));

const LOADED_IMAGE = { release() {} };

const setApiLevel = (apiLevel) => jest.spyOn(Platform, "Version", "get").mockReturnValue(apiLevel);

beforeEach(() => {
  jest.clearAllMocks();
  setApiLevel(29);
  Image.loadAsync.mockResolvedValue(LOADED_IMAGE);
});

async function compressImage(size) {
  const image = { ...size, saveAsync: jest.fn(async () => ({ uri: "compressed.jpg" })), release() {} };
  const context = { renderAsync: async () => image, resize: jest.fn(), release() {} };
  ImageManipulator.manipulate.mockReturnValue(context);
  await photos.compressPhoto("original.jpg");
  return { resizeCalls: context.resize.mock.calls.flat(), saveOptions: image.saveAsync.mock.calls[0][0] };
}

test.each([
  [{ width: 4000, height: 3000 }, [{ width: 1280 }]],
  [{ width: 3000, height: 4000 }, [{ height: 1280 }]],
  [{ width: 1280, height: 720 }, []],
  [{ width: 300, height: 400 }, []],
])("limits the long side of %j to 1280 pixels without enlarging", async (size, expectedCalls) => {
  expect((await compressImage(size)).resizeCalls).toEqual(expectedCalls);
});

test("gives the manipulator an image that was subsampled while decoding", async () => {
  await compressImage({ width: 1280, height: 960 });

  expect(Image.loadAsync).toHaveBeenCalledWith("original.jpg", { maxWidth: 1280, maxHeight: 1280 });
  expect(ImageManipulator.manipulate).toHaveBeenCalledWith(LOADED_IMAGE);
});

test("encodes a JPEG at quality 0.7", async () => {
  expect((await compressImage({ width: 300, height: 400 })).saveOptions).toEqual({ format: "jpeg", compress: 0.7 });
});

test.each([
  [{ granted: true, canAskAgain: true }, "granted"],
  [{ granted: false, canAskAgain: true }, "denied"],
  [{ granted: false, canAskAgain: false }, "blocked"],
])("maps the camera permission %j to %s", async (response, expectedStatus) => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue(response);

  expect(await photos.requestCameraPermission()).toBe(expectedStatus);
});

test.each([
  [28, "denied"],
  [29, "granted"],
])("on API level %d, a denied storage permission leaves the camera %s", async (apiLevel, expectedStatus) => {
  setApiLevel(apiLevel);
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true, canAskAgain: true });
  ImagePicker.requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });

  expect(await photos.requestCameraPermission()).toBe(expectedStatus);
});

test.each([
  [{ canceled: false, assets: [{ uri: "pending.jpg" }] }, "pending.jpg"],
  [{ canceled: true, assets: null }, null],
  [{ code: "ERR_FAILED", message: "Failed" }, null],
  [null, null],
])("maps the pending result %j to %s", async (result, expectedUri) => {
  ImagePicker.getPendingResultAsync.mockResolvedValue(result);

  expect(await photos.getPendingPhoto()).toBe(expectedUri);
});

test("deletes the picker's cache directory", async () => {
  const directory = { exists: true, delete: jest.fn() };
  Directory.mockReturnValue(directory);

  await photos.removePickedFiles();

  expect(Directory).toHaveBeenCalledWith("file:///cache", "ImagePicker");
  expect(directory.delete).toHaveBeenCalled();
});

test("clears the image loader's disk cache", async () => {
  Directory.mockReturnValue({ exists: false });

  await photos.removePickedFiles();

  expect(Image.clearDiskCache).toHaveBeenCalled();
});

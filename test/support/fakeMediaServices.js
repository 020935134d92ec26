const failUpload = () => Promise.reject(new Error("The fake files service has no network"));

/**
 * `bytesByPath` exposes the stored files. A moved file holds the bytes of `bytesByUri`, else its source URI as text.
 * `upload(blob, options)` answers uploads; pass uploadBlob to reach a real server.
 */
export function createFakeFiles({ upload = failUpload } = {}) {
  const bytesByPath = new Map();
  const bytesByUri = new Map();
  return {
    bytesByPath,
    bytesByUri,
    getUri: async (path) => (bytesByPath.has(path) ? `file:///documents/${path}` : null),
    moveFile: async (sourceUri, path) =>
      void bytesByPath.set(path, bytesByUri.get(sourceUri) ?? Buffer.from(sourceUri)),
    writeBytes: async (path, bytes) => void bytesByPath.set(path, bytes),
    listPaths: async (directoryPath) => [...bytesByPath.keys()].filter((path) => path.startsWith(`${directoryPath}/`)),
    getDirectorySize: async (directoryPath) =>
      new Blob([...bytesByPath].filter(([path]) => path.startsWith(`${directoryPath}/`)).map(([, bytes]) => bytes))
        .size,
    removeFile: async (path) => void bytesByPath.delete(path),
    uploadFile: async (path, options) => upload(new Blob([bytesByPath.get(path)]), options),
  };
}

export function createFakePhotos({ cameraPermission = "granted", pendingUri = null } = {}) {
  return {
    requestCameraPermission: async () => cameraPermission,
    takePhoto: async () => "file:///cache/camera.jpg",
    choosePhoto: async () => "file:///cache/gallery.jpg",
    getPendingPhoto: async () => pendingUri,
    compressPhoto: async (uri) => uri,
    removePickedFiles() {},
  };
}

/** `permission` is "granted", "denied" or "blocked". `positions` are reported at once; without any, nothing is. */
export function createFakeLocation({
  permission = "granted",
  isEnabled = true,
  positions = [{ latitude: 27.0361, longitude: 81.1669, accuracy: 12 }],
} = {}) {
  const location = {
    watcherCount: 0,
    isEnabled: async () => isEnabled,
    requestPermission: async () => permission,
    async watchPosition(listener) {
      location.watcherCount += 1;
      positions.forEach((position) => listener(position));
      return () => void (location.watcherCount -= 1);
    },
  };
  return location;
}

/** `openedApps` lists what the app opened. */
export function createFakeSystemApps() {
  const openedApps = [];
  return {
    openedApps,
    openAppSettings: async () => void openedApps.push("appSettings"),
    openLocationSettings: async () => void openedApps.push("locationSettings"),
    openMaps: async ({ lat, lng }) => void openedApps.push(`maps:${lat},${lng}`),
  };
}

// With a timeout of 0, Chromium reports the timeout before it checks the permission.
const PROBE_OPTIONS = { timeout: 1000, maximumAge: 60_000 };
// A computer does not move, so the position that the probe received may be the only one.
const WATCH_OPTIONS = { maximumAge: 60_000 };

// A browser asks for the permission on the first request for a position, and has no location switch.
export const previewLocation = {
  isEnabled: async () => true,
  requestPermission: () =>
    new Promise((resolve) => {
      const handleError = (error) => resolve(error.code === error.PERMISSION_DENIED ? "denied" : "granted");
      navigator.geolocation.getCurrentPosition(() => resolve("granted"), handleError, PROBE_OPTIONS);
    }),
  async watchPosition(listener) {
    const watchId = navigator.geolocation.watchPosition(({ coords }) => listener(coords), null, WATCH_OPTIONS);
    return () => navigator.geolocation.clearWatch(watchId);
  },
};

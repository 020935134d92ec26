import { act, renderHook } from "@testing-library/react-native";

import { useLocation } from "../../hooks/useLocation";
import { ServicesContext } from "../../hooks/useServices";
import { createFakeLocation } from "../support/fakeMediaServices";
import { createFakeCrashReports } from "../support/fakeServices";

const buildCoordinates = (accuracy) => ({ latitude: 27.03612345678, longitude: 81.1669, accuracy });
const advanceTime = (milliseconds) => act(() => jest.advanceTimersByTimeAsync(milliseconds));

async function renderLocation(location) {
  const services = { location, crashReports: createFakeCrashReports() };
  const wrapper = ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>;
  const view = renderHook(() => useLocation({ isAutomatic: true }), { wrapper });
  await advanceTime(0);
  return view;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("stops at the first position within 30 metres", async () => {
  const location = createFakeLocation({ positions: [buildCoordinates(11.2)] });

  const { result } = await renderLocation(location);

  expect(result.current).toMatchObject({ isLocating: false, position: { lat: 27.036123, lng: 81.1669, accuracy: 12 } });
  expect(location.watcherCount).toBe(0);
});

test("shows a rough position while it waits for a better one", async () => {
  const { result } = await renderLocation(createFakeLocation({ positions: [buildCoordinates(400)] }));

  expect(result.current).toMatchObject({ isLocating: true, position: { accuracy: 400 } });
});

test("keeps the most accurate position at the timeout", async () => {
  const { result } = await renderLocation(createFakeLocation({ positions: [400, 90, 200].map(buildCoordinates) }));

  await advanceTime(45_000);

  expect(result.current).toMatchObject({ isLocating: false, failure: null, position: { accuracy: 90 } });
});

test("times out after 45 seconds without a position", async () => {
  const { result } = await renderLocation(createFakeLocation({ positions: [] }));

  await advanceTime(45_000);

  expect(result.current).toMatchObject({ isLocating: false, failure: "timedOut", position: null });
});

test("reports a failure of the phone as unavailable", async () => {
  const watchPosition = () => Promise.reject(new Error("Provider failed"));

  const { result } = await renderLocation({ ...createFakeLocation(), watchPosition });

  expect(result.current.failure).toBe("unavailable");
});

test("stops the GPS when the screen closes", async () => {
  const location = createFakeLocation({ positions: [] });
  const { unmount } = await renderLocation(location);

  unmount();
  await advanceTime(0);

  expect(location.watcherCount).toBe(0);
});

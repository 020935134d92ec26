import { act, renderHook } from "@testing-library/react-native";

import { useToday } from "../../hooks/useToday";

beforeEach(() => jest.useFakeTimers({ now: Date.parse("2026-06-15T23:59:30+05:30") }));
afterEach(() => jest.useRealTimers());

test("changes after midnight in India, also once another subscriber has unmounted", async () => {
  const otherSubscriber = renderHook(useToday);
  const { result } = renderHook(useToday);
  otherSubscriber.unmount();

  await act(() => jest.advanceTimersByTimeAsync(60_000));

  expect(result.current).toBe("2026-06-16");
});

test("starts one timer for all subscribers", () => {
  const setInterval = jest.spyOn(globalThis, "setInterval");

  renderHook(useToday);
  renderHook(useToday);

  expect(setInterval).toHaveBeenCalledTimes(1);
});

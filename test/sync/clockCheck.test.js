import { isClockWrong } from "../../sync/clockCheck";

const lastServerTime = "2026-06-15T06:00:00Z";

test.each([
  ["a correct clock after a week offline", "2026-06-15T06:00:00Z", "2026-06-22T06:00:00Z", false],
  ["a clock a minute behind", "2026-06-15T05:59:00Z", "2026-06-15T05:59:00Z", false],
  ["a clock reset to 1970", "2026-06-15T06:00:00Z", "1970-01-01T00:00:00Z", true],
  ["a clock a day ahead at the sync", "2026-06-16T06:00:00Z", "2026-06-16T07:00:00Z", true],
  ["a clock corrected since the sync", "2035-01-01T00:00:00Z", "2026-06-15T07:00:00Z", false],
])("%s (synced at %s, now %s) is wrong: %s", (_, lastSyncedAt, now, expected) => {
  expect(isClockWrong({ currentTime: Date.parse(now), lastSyncedAt, lastServerTime })).toBe(expected);
});

test("no clock is wrong before the first sync", () => {
  expect(isClockWrong({ currentTime: 0, lastSyncedAt: null })).toBe(false);
});

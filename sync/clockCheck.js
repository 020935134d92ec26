import { MILLISECONDS_PER_DAY } from "../domain/calendar";

// A correct clock can trail the server's by a little, for example on a phone that was set by hand.
const TOLERANCE_MS = 10 * 60_000;

/** `lastSyncedAt` and `lastServerTime` are one moment on the device clock and on the server clock. */
export function isClockWrong({ currentTime, lastSyncedAt, lastServerTime }) {
  if (!lastServerTime) return false;
  const [syncTime, serverTime] = [Date.parse(lastSyncedAt), Date.parse(lastServerTime)];
  const isBehind = currentTime < serverTime - TOLERANCE_MS;
  // A clock that now reads earlier than it did at the sync has been set back since.
  const isAhead = syncTime - serverTime >= MILLISECONDS_PER_DAY && currentTime >= syncTime;
  return isBehind || isAhead;
}

import { addDays, getToday } from "../../domain/calendar";
import { TODAY } from "./factories";

export function getPastDate(dayCount) {
  return addDays(getToday(), -dayCount);
}

/** Moves the clock to noon of TODAY before each test of the file. It keeps running, and timers stay real. */
export function setClockToToday() {
  const readRealTime = Date.now;
  beforeEach(() => {
    const offset = Date.parse(`${TODAY}T12:00:00+05:30`) - readRealTime();
    Date.now = () => readRealTime() + offset;
  });
  afterEach(() => {
    Date.now = readRealTime;
  });
}

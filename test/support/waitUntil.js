import { setTimeout as delay } from "node:timers/promises";

const POLL_INTERVAL_MS = 50;

/** Resolves once `predicate` returns a truthy value, for a change in another process that sends no event. */
export async function waitUntil(predicate, { timeoutMs = 90_000 } = {}) {
  const deadline = Date.now() + timeoutMs;
  while (!(await predicate())) {
    if (Date.now() > deadline) throw new Error(`${predicate} was still false after ${timeoutMs} ms`);
    await delay(POLL_INTERVAL_MS);
  }
}

import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

import { getToday } from "../domain/calendar";

const CHECK_INTERVAL_MS = 60_000;

function subscribeToClock(listener) {
  const timer = setInterval(listener, CHECK_INTERVAL_MS);
  const subscription = AppState.addEventListener("change", listener);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

/** Returns today's date in India, and renders again when the day changes. */
export function useToday() {
  return useSyncExternalStore(subscribeToClock, getToday);
}

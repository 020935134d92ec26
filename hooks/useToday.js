import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

import { getToday } from "../domain/calendar";

const CHECK_INTERVAL_MS = 60_000;

// Every row of a list subscribes, so all listeners share one timer and one native subscription.
const listeners = new Set();
let stopClock = null;

function startClock() {
  const notifyListeners = () => listeners.forEach((listener) => listener());
  const timer = setInterval(notifyListeners, CHECK_INTERVAL_MS);
  const subscription = AppState.addEventListener("change", notifyListeners);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

function subscribeToClock(listener) {
  if (listeners.size === 0) {
    stopClock = startClock();
  }
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) {
      stopClock();
    }
  };
}

/** Returns today's date in India, and renders again when the day changes. */
export function useToday() {
  return useSyncExternalStore(subscribeToClock, getToday);
}

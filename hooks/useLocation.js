import round from "lodash/round";
import { useEffect, useEffectEvent, useRef, useState } from "react";

import { useServices } from "./useServices";

// A phone without network needs about half a minute for its first GPS fix.
const LOCATION_TIMEOUT_MS = 45_000;
const SUFFICIENT_ACCURACY_METRES = 30;
// The sixth decimal of a degree is about 10 cm.
const DECIMAL_COUNT = 6;

function toPosition({ latitude, longitude, accuracy }) {
  return { lat: round(latitude, DECIMAL_COUNT), lng: round(longitude, DECIMAL_COUNT), accuracy: Math.ceil(accuracy) };
}

/** Resolves with the most accurate position, or null, once one is sufficient, the timeout passes or `signal` aborts. */
async function watchBestPosition(location, signal, onImproved) {
  let bestPosition = null;
  let finish;
  const finished = new Promise((resolve) => (finish = resolve));
  signal.addEventListener("abort", finish);

  const stopWatching = await location.watchPosition((coordinates) => {
    const position = toPosition(coordinates);
    if (bestPosition && position.accuracy >= bestPosition.accuracy) {
      return;
    }
    bestPosition = position;
    onImproved(position);
    if (position.accuracy <= SUFFICIENT_ACCURACY_METRES) {
      finish();
    }
  });
  const timer = setTimeout(finish, LOCATION_TIMEOUT_MS);
  await finished;
  clearTimeout(timer);
  stopWatching();
  return bestPosition;
}

async function findPosition(location, signal, onImproved) {
  // iOS reports a denied permission while the switch is off, so the switch is checked first.
  if (!(await location.isEnabled())) {
    return { position: null, failure: "switchedOff" };
  }
  const permission = await location.requestPermission();
  if (permission !== "granted") {
    return { position: null, failure: permission };
  }
  const position = signal.aborted ? null : await watchBestPosition(location, signal, onImproved);
  return { position, failure: position ? null : "timedOut" };
}

/**
 * Finds the phone's position when `locate()` is called, and on mount with `isAutomatic`.
 * - `position` is `{ lat, lng, accuracy }` (metres) or null. It improves while `isLocating`, and `onPosition` receives
 *   each improvement, so a form can be saved at any moment with the best one so far.
 * - `failure` is null, "denied", "blocked", "switchedOff", "timedOut" or "unavailable".
 */
export function useLocation({ isAutomatic = false, onPosition } = {}) {
  const { location, crashReports } = useServices();
  const [state, setState] = useState({ isLocating: isAutomatic, position: null, failure: null });
  const controllerRef = useRef(null);

  async function startSearch() {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;

    function showImprovement(position) {
      setState({ isLocating: true, position, failure: null });
      onPosition?.(position);
    }

    const result = await findPosition(location, signal, showImprovement).catch((error) => {
      crashReports.report(error);
      return { position: null, failure: "unavailable" };
    });
    if (!signal.aborted) {
      setState({ isLocating: false, ...result });
    }
  }

  function locate() {
    setState({ isLocating: true, position: null, failure: null });
    startSearch();
  }

  function reset() {
    controllerRef.current?.abort();
    setState({ isLocating: false, position: null, failure: null });
  }

  const locateOnMount = useEffectEvent(() => isAutomatic && startSearch());

  useEffect(() => {
    locateOnMount();
    return () => controllerRef.current?.abort();
  }, []);

  return { ...state, locate, reset };
}

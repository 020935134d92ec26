import { useEffect, useState } from "react";

/** Returns the JSON `value` once it has not changed for `delayMilliseconds`, and the previous one until then. */
export function useSettledValue(value, delayMilliseconds) {
  const [settledValue, setSettledValue] = useState(value);
  const serializedValue = JSON.stringify(value);

  useEffect(() => {
    const timer = setTimeout(() => setSettledValue(JSON.parse(serializedValue)), delayMilliseconds);
    return () => clearTimeout(timer);
  }, [delayMilliseconds, serializedValue]);

  return settledValue;
}

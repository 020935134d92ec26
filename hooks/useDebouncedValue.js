import { useEffect, useState } from "react";

/** Returns the JSON `value` once it has not changed for `delayMs`, and the previous one until then. */
export function useDebouncedValue(value, delayMs) {
  const [debouncedValue, setDebouncedValue] = useState(value);
  const serializedValue = JSON.stringify(value);

  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(JSON.parse(serializedValue)), delayMs);
    return () => clearTimeout(timer);
  }, [delayMs, serializedValue]);

  return debouncedValue;
}

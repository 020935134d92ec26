import { useDeferredValue } from "react";

/** Mounts `children` in a background render after the first one. It is for content below the first screenful. */
export default function Deferred({ children }) {
  const isMounted = useDeferredValue(true, false);
  return isMounted ? children : null;
}

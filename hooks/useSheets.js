import { createContext, useContext } from "react";

export const SheetHostContext = createContext(null);

/** `{ isClosing, close }` of the enclosing sheet; null outside a sheet. */
export const SheetContext = createContext(null);

/**
 * Returns `{ openSheet(Component, props) }`. The component renders a Sheet and also receives `onClose`.
 * Its props stay as they were on opening, so it keeps its own state and runs its own live queries.
 */
export function useSheets() {
  return useContext(SheetHostContext);
}

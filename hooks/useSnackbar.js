import { createContext, useContext } from "react";

export const SnackbarContext = createContext(null);

/** Returns `{ showSnackbar(message, type) }`; `type` is "success" (the default), "warning" or "error". */
export function useSnackbar() {
  return useContext(SnackbarContext);
}

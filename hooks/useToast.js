import { createContext, useContext } from "react";

export const ToastContext = createContext(null);

/** Returns `{ showToast(message, type) }`; `type` is "success" (the default), "warning" or "error". */
export function useToast() {
  return useContext(ToastContext);
}

import { useAction } from "./useAction";
import { useToast } from "./useToast";

/** useAction for a control that has no room for `errorMessage`: a failure shows as a toast. */
export function useToastAction(action) {
  const { showToast } = useToast();
  return useAction(action, { onError: (message) => showToast(message, "error") });
}

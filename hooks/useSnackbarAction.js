import { useAction } from "./useAction";
import { useSnackbar } from "./useSnackbar";

/** useAction for a control that has no room for `errorMessage`: a failure shows as a snackbar. */
export function useSnackbarAction(action) {
  const { showSnackbar } = useSnackbar();
  return useAction(action, { onError: (message) => showSnackbar(message, "error") });
}

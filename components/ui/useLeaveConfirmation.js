import { useNavigation, usePreventRemove } from "@react-navigation/native";

import { useSheets } from "../../hooks/useSheets";
import DiscardSheet from "./DiscardSheet";

/** Returns `confirmDiscard(action)`, which runs `action` at once, or after a question if `form` has unsaved changes. */
export function useDiscardConfirmation(form) {
  const { openSheet } = useSheets();

  return function confirmDiscard(action) {
    if (!form.isDirty || form.isSubmitStarted()) {
      action();
      return;
    }
    openSheet(DiscardSheet, {
      onDiscard: async () => {
        await form.discardChanges();
        action();
      },
    });
  };
}

/** Asks before the screen closes while `form` has unsaved changes. */
export function useLeaveConfirmation(form, isEnabled = true) {
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation(form);
  usePreventRemove(isEnabled && form.isDirty, ({ data }) => confirmDiscard(() => navigation.dispatch(data.action)));
}

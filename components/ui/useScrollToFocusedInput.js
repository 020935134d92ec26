import { useEffect } from "react";
import { TextInput } from "react-native";
import { KeyboardEvents } from "react-native-keyboard-controller";

// Leaves the field's label visible above the input.
const TOP_MARGIN = 48;

/**
 * Scrolls the focused input of `contentRef` to the top of `scrollRef`, `delayMilliseconds` after the keyboard opens.
 * The keyboard shrinks a sheet, and the platform then leaves the input under the sheet's footer or out of view.
 */
export function useScrollToFocusedInput({ scrollRef, contentRef, delayMilliseconds }) {
  useEffect(() => {
    if (!scrollRef) {
      return undefined;
    }
    let timer = null;

    function scrollToInput() {
      // measureLayout does not call back for an input outside `contentRef`.
      TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (left, top) =>
        scrollRef.current.scrollTo({ y: Math.max(0, top - TOP_MARGIN), animated: true }),
      );
    }

    // This event also fires when the focus moves while the keyboard stays open.
    const subscription = KeyboardEvents.addListener("keyboardDidShow", () => {
      clearTimeout(timer);
      timer = setTimeout(scrollToInput, delayMilliseconds);
    });
    return () => {
      subscription.remove();
      clearTimeout(timer);
    };
  }, [contentRef, delayMilliseconds, scrollRef]);
}

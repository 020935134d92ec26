import { renderHook } from "@testing-library/react-native";
import { TextInput } from "react-native";
import { KeyboardEvents } from "react-native-keyboard-controller";

import { useScrollToFocusedInput } from "../../components/ui/useScrollToFocusedInput";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  [400, 352],
  [20, 0],
])("scrolls an input at y = %d to offset %d after the keyboard opens", (inputTop, expectedOffset) => {
  const scrollTo = jest.fn();
  const options = { scrollRef: { current: { scrollTo } }, contentRef: { current: {} }, delayMilliseconds: 220 };
  const input = { measureLayout: (container, onSuccess) => onSuccess(0, inputTop) };
  jest.spyOn(TextInput.State, "currentlyFocusedInput").mockReturnValue(input);
  renderHook(() => useScrollToFocusedInput(options));
  const [, handleKeyboardShow] = KeyboardEvents.addListener.mock.lastCall;

  handleKeyboardShow();
  jest.advanceTimersByTime(220);

  expect(scrollTo).toHaveBeenCalledWith({ y: expectedOffset, animated: true });
});

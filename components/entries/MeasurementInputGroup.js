import { useImperativeHandle, useRef } from "react";

import { spacing } from "../../theme";
import Columns from "../ui/Columns";
import Field from "../ui/Field";
import MeasurementInput from "./MeasurementInput";

// A result that followed every key press would flash a warning for the "1" of "12.5".
export const RESULT_DELAY_MS = 350;

/**
 * The `inputs` (props of MeasurementInput) side by side, with their errors below. The keyboard's next key moves on, and
 * so does text that matches an input's `completePattern` while the next input is empty. With `onSubmit`, that key
 * calls it from the last input and leaves the keyboard open. `ref.focus()` focuses the first input.
 */
export default function MeasurementInputGroup({ ref, inputs, label, error, autoFocus, onSubmit }) {
  const inputRefs = useRef([]);
  const errors = inputs.filter((input) => input.error).map((input) => `${input.label}: ${input.error}`);

  useImperativeHandle(ref, () => ({ focus: () => inputRefs.current[0].focus() }));

  function renderInput({ completePattern, onChange, ...inputProps }, index) {
    const nextInput = inputs[index + 1];
    const focusNextInput = () => inputRefs.current[index + 1]?.focus();

    function changeText(text) {
      onChange(text);
      const isTyping = text.length > inputProps.value.length;
      if (isTyping && completePattern?.test(text) && nextInput?.value === "") {
        focusNextInput();
      }
    }

    return (
      <MeasurementInput
        key={inputProps.label}
        ref={(input) => {
          inputRefs.current[index] = input;
        }}
        autoFocus={autoFocus && index === 0}
        enterKeyHint={nextInput ? "next" : "done"}
        submitBehavior={nextInput || onSubmit ? "submit" : "blurAndSubmit"}
        onSubmitEditing={nextInput ? focusNextInput : onSubmit}
        onChange={changeText}
        {...inputProps}
      />
    );
  }

  return (
    <Field label={label} error={error ?? errors.join("\n")}>
      <Columns gap={spacing.sm}>{inputs.map(renderInput)}</Columns>
    </Field>
  );
}

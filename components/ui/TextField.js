import { useState } from "react";
import { StyleSheet } from "react-native";

import { sizes, spacing } from "../../theme";
import Field from "./Field";
import InputFrame from "./InputFrame";
import Text from "./Text";
import TextInput from "./TextInput";

/** A labelled text input. `onChange` receives the text; `unit` or `trailing` follows it inside the frame. */
export default function TextField({
  label,
  hint,
  error,
  isInvalid = Boolean(error),
  actionLabel,
  onAction,
  icon,
  unit,
  trailing,
  onChange,
  ...inputProps
}) {
  const [isFocused, setIsFocused] = useState(false);

  return (
    <Field label={label} hint={hint} error={error} actionLabel={actionLabel} onAction={onAction}>
      <InputFrame icon={icon} isFocused={isFocused} isInvalid={isInvalid}>
        <TextInput
          aria-label={label}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, inputProps.multiline && styles.multiline]}
          {...inputProps}
        />
        {Boolean(unit) && <Text color="secondaryText">{unit}</Text>}
        {trailing}
      </InputFrame>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: { flex: 1, minHeight: sizes.touchTarget },
  multiline: { minHeight: 104, paddingVertical: spacing.md, textAlignVertical: "top" },
});

import xor from "lodash/xor";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../theme";
import Chip from "./Chip";
import Field from "./Field";

/** Wrapping chips. With `isMultiple`, `value` is an array; with `isClearable`, a second tap sets it to null. */
export default function ChipField({ options, value, onChange, isMultiple, isClearable, ...fieldProps }) {
  const isSelected = (option) => (isMultiple ? value.includes(option.value) : option.value === value);

  function toggleOption(option) {
    if (isMultiple) {
      onChange(xor(value, [option.value]));
    } else {
      onChange(isClearable && isSelected(option) ? null : option.value);
    }
  }

  return (
    <Field {...fieldProps}>
      <View role={isMultiple ? "group" : "radiogroup"} aria-label={fieldProps.label} style={styles.chips}>
        {options.map((option) => (
          <Chip
            key={option.value}
            role={isMultiple ? "checkbox" : "radio"}
            label={option.label}
            icon={isMultiple && isSelected(option) ? "checkmark" : null}
            isSelected={isSelected(option)}
            onPress={() => toggleOption(option)}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
});

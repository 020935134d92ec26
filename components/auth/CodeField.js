import range from "lodash/range";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { normalizeDigits } from "../../domain/normalization";
import { CODE_DIGIT_COUNT } from "../../domain/validation/accounts";
import { colors, sizes, spacing } from "../../theme";
import Field from "../ui/Field";
import Text from "../ui/Text";
import TextInput from "../ui/TextInput";

const extractDigits = (text) => normalizeDigits(text).replace(/\D/g, "").slice(0, CODE_DIGIT_COUNT);

/** A box per digit, drawn under one transparent input so that typing, pasting and autofill work as usual. */
export default function CodeField({ value, onChange, ...fieldProps }) {
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(value.length, CODE_DIGIT_COUNT - 1) : null;

  function renderBox(index) {
    const boxStyle = [
      styles.box,
      index === CODE_DIGIT_COUNT / 2 && styles.groupStart,
      Boolean(fieldProps.error) && styles.invalid,
      index === activeIndex && styles.active,
    ];
    return (
      <View key={index} style={boxStyle}>
        <Text variant="heading">{value[index]}</Text>
      </View>
    );
  }

  return (
    <Field {...fieldProps}>
      <View>
        <View aria-hidden style={styles.boxes}>
          {range(CODE_DIGIT_COUNT).map(renderBox)}
        </View>
        <TextInput
          aria-label={fieldProps.label}
          value={value}
          onChangeText={(text) => onChange(extractDigits(text))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          inputMode="numeric"
          autoComplete="one-time-code"
          caretHidden
          style={styles.input}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: "row", gap: spacing.xs },
  box: {
    flex: 1,
    minHeight: sizes.control,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1.5,
    borderColor: colors.inputBorder,
    borderRadius: spacing.sm + 2,
    backgroundColor: colors.card,
  },
  groupStart: { marginLeft: spacing.sm },
  active: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  invalid: { borderColor: colors.severe },
  // iOS delivers no touch to a view whose opacity is below 0.01. The tiny font keeps a tap's caret after the last digit.
  input: { position: "absolute", inset: 0, opacity: 0.02, fontSize: 1 },
});

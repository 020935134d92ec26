import { useImperativeHandle, useRef, useState } from "react";
import { Pressable, StyleSheet } from "react-native";

import { t } from "../../i18n";
import { colors, radii, sizes, spacing } from "../../theme";
import { NO_VALUE } from "../../utils/text";
import Text from "../ui/Text";
import TextInput from "../ui/TextInput";

/** A box with large digits, its `unit` and the `previousValue`. The caller shows the text of `error`. */
export default function MeasurementInput({ ref, label, unit, previousValue, error, onChange, ...inputProps }) {
  const inputRef = useRef(null);
  const [isFocused, setIsFocused] = useState(false);
  const focusInput = () => inputRef.current.focus();
  useImperativeHandle(ref, () => ({ focus: focusInput }));

  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={focusInput}
      style={[styles.box, isFocused && styles.focused, Boolean(error) && styles.invalid]}
    >
      <Text variant="caption" color="secondaryText" align="center" maxFontSizeMultiplier={1.1} aria-hidden>
        {label}
      </Text>
      <TextInput
        ref={inputRef}
        aria-label={label}
        variant="title"
        weight="bold"
        inputMode="decimal"
        placeholder={isFocused ? undefined : NO_VALUE}
        placeholderTextColor={colors.inputBorder}
        maxLength={6}
        maxFontSizeMultiplier={1.1}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
        {...inputProps}
      />
      <Text variant="small" weight="regular" color="secondaryText" align="center" maxFontSizeMultiplier={1.1}>
        {previousValue ? t("entries.previousValue", { unit, value: previousValue }) : unit}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  box: {
    flexGrow: 1,
    paddingVertical: spacing.sm,
    paddingHorizontal: 2,
    borderWidth: 2,
    borderColor: colors.inputBorder,
    borderRadius: radii.control,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.severe },
  input: { minHeight: sizes.touchTarget, fontSize: 28, textAlign: "center" },
});

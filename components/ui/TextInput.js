import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import { useContext } from "react";
import { StyleSheet, TextInput as NativeTextInput } from "react-native";

import { SheetContext } from "../../hooks/useSheets";
import { colors, getFontStyle, MAX_FONT_SCALE } from "../../theme";

/** A bare text input in the app's typefaces. Inside a sheet it lifts the sheet above the keyboard. */
export default function TextInput({ value, variant = "subheading", weight = "regular", style, ...inputProps }) {
  const Input = useContext(SheetContext) ? BottomSheetTextInput : NativeTextInput;
  // iOS shifts the text of a single-line input that has a line height.
  const { fontFamily, fontSize } = getFontStyle(value || inputProps.placeholder, variant, weight);

  return (
    <Input
      value={value ?? ""}
      placeholderTextColor={colors.secondaryText}
      cursorColor={colors.primary}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles.input, { fontFamily, fontSize }, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: { minWidth: 0, padding: 0, color: colors.text },
});

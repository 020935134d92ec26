import mapValues from "lodash/mapValues";
import memoize from "lodash/memoize";
import { Text as NativeText, StyleSheet } from "react-native";

import { colors, getFontStyle, MAX_FONT_SCALE } from "../../theme";

// getFontStyle returns the same object for the same font, so each font is registered once.
const registerFontStyle = memoize((font) => StyleSheet.create({ font }).font);

/** `variant` names a size of theme/typography.js and `color` a key of theme/colors.js. */
export default function Text({ variant = "body", weight, color = "text", align, style, children, ...textProps }) {
  const ownText = [children]
    .flat()
    .filter((child) => typeof child === "string")
    .join("");

  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[registerFontStyle(getFontStyle(ownText, variant, weight)), colorStyles[color], alignStyles[align], style]}
      {...textProps}
    >
      {children}
    </NativeText>
  );
}

const colorStyles = StyleSheet.create(mapValues(colors, (color) => ({ color })));
const alignStyles = StyleSheet.create({
  center: { textAlign: "center" },
  right: { textAlign: "right" },
});

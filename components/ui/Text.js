import { Children } from "react";
import { Text as NativeText } from "react-native";

import { colors, getFontStyle, MAX_FONT_SCALE } from "../../theme";

/** `variant` names a size of theme/typography.js and `color` a key of theme/colors.js. */
export default function Text({ variant = "body", weight, color = "text", align, style, children, ...textProps }) {
  const ownText = Children.toArray(children)
    .filter((child) => typeof child === "string")
    .join("");

  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[getFontStyle(ownText, variant, weight), { color: colors[color], textAlign: align }, style]}
      {...textProps}
    >
      {children}
    </NativeText>
  );
}

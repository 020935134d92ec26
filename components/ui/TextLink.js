import { StyleSheet } from "react-native";

import { sizes, spacing } from "../../theme";
import Text from "./Text";
import Touchable from "./Touchable";

/** An action inside a line of text. Negative margins keep its touch target from enlarging the line. */
export default function TextLink({ label, variant = "label", style, ...touchableProps }) {
  return (
    <Touchable style={[styles.link, style]} {...touchableProps}>
      <Text variant={variant} weight="bold" color="primary">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: sizes.touchTarget, marginVertical: -spacing.md, justifyContent: "center", flexShrink: 1 },
});

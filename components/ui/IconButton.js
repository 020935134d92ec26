import { StyleSheet } from "react-native";

import { colors, radii, sizes } from "../../theme";
import Icon from "./Icon";
import Touchable from "./Touchable";

const VARIANTS = {
  card: { color: "text", backgroundColor: colors.card },
  tinted: { color: "primary", backgroundColor: colors.primaryTint },
  plain: { color: "secondaryText" },
};

export default function IconButton({ icon, label, variant = "card", style, ...touchableProps }) {
  const { color, backgroundColor } = VARIANTS[variant];

  return (
    <Touchable aria-label={label} style={[styles.button, { backgroundColor }, style]} {...touchableProps}>
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
  },
});

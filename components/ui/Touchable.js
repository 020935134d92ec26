import { Pressable, StyleSheet } from "react-native";

/** A Pressable with the app's pressed and disabled appearance. */
export default function Touchable({
  role = "button",
  disabled = false,
  isDimmedWhenDisabled = true,
  style,
  ...pressableProps
}) {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && isDimmedWhenDisabled && styles.disabled]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.5 },
});

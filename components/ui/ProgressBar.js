import clamp from "lodash/clamp";
import { StyleSheet, View } from "react-native";

import { colors, radii } from "../../theme";

export default function ProgressBar({ label, value, total, color = "primary" }) {
  const percentage = total > 0 ? clamp(Math.round((value / total) * 100), 0, 100) : 0;

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percentage}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, overflow: "hidden", borderRadius: radii.pill, backgroundColor: colors.primaryTint },
  fill: { height: "100%", borderRadius: radii.pill },
});

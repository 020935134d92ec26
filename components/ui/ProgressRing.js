import { StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";

import { colors } from "../../theme";
import Text from "./Text";

/** A ring filled to `percentage`, with the rounded number inside; null shows a dash. */
export default function ProgressRing({ percentage, size = 54, color = "primary" }) {
  const strokeWidth = size / 10;
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: size / 2, cy: size / 2, r: radius, strokeWidth, fill: "none" };

  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <View style={styles.arc}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors.primaryTint} />
          <Circle
            {...circle}
            stroke={colors[color]}
            strokeDasharray={[(circumference * (percentage ?? 0)) / 100, circumference]}
          />
        </Svg>
      </View>
      <Text variant={size > 80 ? "title" : "small"} weight="bold" maxFontSizeMultiplier={1.1}>
        {percentage === null ? "–" : `${Math.round(percentage)}%`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: "center", justifyContent: "center" },
  arc: { position: "absolute", transform: [{ rotate: "-90deg" }] },
});

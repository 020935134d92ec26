import { StyleSheet, View } from "react-native";

import { radii } from "../../theme";

export default function LegendDot({ color }) {
  return <View style={[styles.dot, { backgroundColor: color }]} />;
}

const styles = StyleSheet.create({
  dot: { width: 10, height: 10, borderRadius: radii.pill },
});

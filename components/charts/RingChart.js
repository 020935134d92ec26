import { StyleSheet, View } from "react-native";
import { DonutChart } from "react-native-chart-kit/v2";

import { colors } from "../../theme";

// The library's smallest height.
const SIZE = 120;
const THEME = { background: colors.card };

/** A ring of `slices`, each `{ label, value, color }`, around `children`. A legend beside it carries the numbers. */
export default function RingChart({ slices, children }) {
  return (
    <View style={styles.chart}>
      <View aria-hidden>
        <DonutChart
          data={slices.filter(({ value }) => value > 0)}
          valueKey="value"
          labelKey="label"
          width={SIZE}
          height={SIZE}
          innerRadiusRatio={0.7}
          legend={false}
          theme={THEME}
        />
      </View>
      <View style={styles.label}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { width: SIZE, height: SIZE },
  label: { position: "absolute", inset: 0, alignItems: "center", justifyContent: "center" },
});

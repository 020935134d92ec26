import clamp from "lodash/clamp";
import { StyleSheet, View } from "react-native";

import { MUAC_CUTOFFS_CM } from "../../domain/growth";
import { colors, radii } from "../../theme";
import { CHART_COLOR_BY_STATUS } from "../../theme/chartColors";

const MARKER_SIZE = 18;
// The start of the scale, then the upper end of each status.
const MUAC_STOPS = [9, MUAC_CUTOFFS_CM.severe, MUAC_CUTOFFS_CM.moderate, 16];
const Z_SCORE_STOPS = [-5, -3, -2, 2];

/** Marks a result of listEntryResults on a bar coloured like a MUAC tape. It only repeats the text beside it. */
export default function ResultGauge({ result: { indicator, status, muacCm, zScore } }) {
  const [value, stops] = indicator === "muac" ? [muacCm, MUAC_STOPS] : [zScore, Z_SCORE_STOPS];
  const percentage = clamp(((value - stops[0]) / (stops[3] - stops[0])) * 100, 3, 97);

  return (
    <View aria-hidden style={styles.gauge}>
      <View style={styles.bar}>
        {["severe", "moderate", "normal"].map((segmentStatus, index) => (
          <View
            key={segmentStatus}
            style={{ flex: stops[index + 1] - stops[index], backgroundColor: CHART_COLOR_BY_STATUS[segmentStatus] }}
          />
        ))}
      </View>
      <View style={[styles.marker, { left: `${percentage}%`, borderColor: colors[status] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: { height: MARKER_SIZE, justifyContent: "center" },
  bar: { height: 8, flexDirection: "row", gap: 2, overflow: "hidden", borderRadius: radii.pill },
  marker: {
    position: "absolute",
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderWidth: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
});

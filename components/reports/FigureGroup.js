import { StyleSheet, View } from "react-native";

import { getFigure } from "../../domain/summary/figures";
import { spacing } from "../../theme";
import LegendDot from "../charts/LegendDot";
import StackedBar from "../charts/StackedBar";
import RowGroup from "../ui/RowGroup";
import FigureRow from "./FigureRow";
import { COLOR_BY_RESULT } from "./resultColors";

const getResultColor = (path) => COLOR_BY_RESULT[path.split(".")[1]];

/** The figures of `report` at `paths`. With `isDistribution` they are the legend of a bar that shows their shares. */
export default function FigureGroup({ report, paths, isDistribution }) {
  const segments = paths
    .filter((path) => isDistribution && getResultColor(path))
    .map((path) => ({ key: path, value: getFigure(report.figures, path), color: getResultColor(path) }));

  return (
    <RowGroup>
      {segments.some(({ value }) => value > 0) && (
        <View style={styles.chart}>
          <StackedBar segments={segments} />
        </View>
      )}
      {paths.map((path) => (
        <FigureRow
          key={path}
          report={report}
          path={path}
          leading={isDistribution && <LegendDot color={getResultColor(path)} />}
        />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  chart: { paddingVertical: spacing.lg },
});

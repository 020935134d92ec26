import { Fragment, useState } from "react";
import { StyleSheet, View } from "react-native";
import { BarChart } from "react-native-chart-kit/v2";
import { Rect, Text as SvgText } from "react-native-svg";

import { t } from "../../i18n";
import { colors, getFontStyle, spacing } from "../../theme";

const CHART_HEIGHT = 150;
const VALUE_GAP = 6;
const MIN_BAR_HEIGHT = 2;

/**
 * Bars with their values, the last one emphasized. `points` is `[{ label, value }]`; a null value leaves a gap.
 * The scale ends at `maxValue`, or at the largest value if that is higher.
 */
export default function TrendChart({ points, formatValue, maxValue = 1 }) {
  const [width, setWidth] = useState(0);
  const descriptions = points.map(
    ({ label, value }) => `${label}: ${value === null ? t("reports.noData") : formatValue(value)}`,
  );
  const { fontFamily, fontSize } = getFontStyle(descriptions.join(), "small");

  function renderBar({ bar, radius }) {
    const isLast = bar.dataIndex === points.length - 1;
    const height = Math.max(bar.height, MIN_BAR_HEIGHT);
    const top = bar.baselineY - height;
    return (
      <Fragment>
        <Rect
          x={bar.x}
          y={top}
          width={bar.width}
          height={height}
          rx={radius}
          fill={isLast ? colors.primary : colors.primaryTint}
        />
        <SvgText
          x={bar.x + bar.width / 2}
          y={top - VALUE_GAP}
          textAnchor="middle"
          fontFamily={fontFamily}
          fontSize={fontSize}
          fill={isLast ? colors.text : colors.secondaryText}
        >
          {formatValue(bar.value)}
        </SvgText>
      </Fragment>
    );
  }

  return (
    <View
      accessible
      role="img"
      aria-label={descriptions.join(", ")}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={styles.frame}
    >
      {width > 0 && (
        <View aria-hidden style={styles.chart}>
          <BarChart
            data={points.map(({ value }, index) => ({ index, value }))}
            xKey="index"
            yKey="value"
            width={width}
            height={CHART_HEIGHT}
            yDomain={[0, Math.max(maxValue, ...points.map(({ value }) => value ?? 0))]}
            barRadius={8}
            barWidthRatio={0.85}
            labelStrategy="show"
            showHorizontalGridLines={false}
            showYAxisLabels={false}
            formatXLabel={(index) => points[index].label}
            // The library reserves room for the axis labels even when they are hidden.
            formatYLabel={() => ""}
            renderBar={renderBar}
            theme={{
              background: colors.card,
              plotBackground: colors.card,
              mutedText: colors.secondaryText,
              typography: { fontFamily, axisLabelSize: fontSize },
            }}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin offsets the library's fixed padding, which would leave too little room for long values.
  frame: { height: CHART_HEIGHT, marginHorizontal: -spacing.md },
  chart: { position: "absolute" },
});

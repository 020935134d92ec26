import { StyleSheet, useWindowDimensions, View } from "react-native";
import { BarChart } from "react-native-chart-kit/v2";
import { Rect, Text as SvgText } from "react-native-svg";

import { t } from "../../i18n";
import { colors, getFontStyle, spacing } from "../../theme";

export const TREND_CHART_HEIGHT = 150;
// The margin of the screen plus the padding of the card.
const CARD_INSET = 2 * spacing.lg;
// Offsets the library's fixed padding, which would leave too little room for long values.
const SIDE_OVERFLOW = spacing.md;
const VALUE_GAP = 6;
const MIN_BAR_HEIGHT = 2;

/**
 * Bars with their values, the last one emphasized, inside a full-width Card. `points` is `[{ label, value }]`; a null
 * value leaves a gap. The scale ends at `maxValue`, or at the largest value if that is higher.
 */
export default function TrendChart({ points, formatBarValue, maxValue = 1 }) {
  const width = useWindowDimensions().width - 2 * (CARD_INSET - SIDE_OVERFLOW);
  const descriptions = points.map(
    ({ label, value }) => `${label}: ${value === null ? t("reports.noData") : formatBarValue(value)}`,
  );
  const { fontFamily, fontSize } = getFontStyle(descriptions.join(), "small");

  function renderBar({ bar, radius }) {
    const isLast = bar.dataIndex === points.length - 1;
    const height = Math.max(bar.height, MIN_BAR_HEIGHT);
    const top = bar.baselineY - height;
    return (
      <>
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
          {formatBarValue(bar.value)}
        </SvgText>
      </>
    );
  }

  return (
    <View accessible role="img" aria-label={descriptions.join(", ")} style={styles.frame}>
      <View aria-hidden>
        <BarChart
          data={points.map(({ value }, index) => ({ index, value }))}
          xKey="index"
          yKey="value"
          width={width}
          height={TREND_CHART_HEIGHT}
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
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: TREND_CHART_HEIGHT, marginHorizontal: -SIDE_OVERFLOW },
});

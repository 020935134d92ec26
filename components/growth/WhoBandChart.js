import { useState } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Line, Path, Text as SvgText } from "react-native-svg";

import { colors, getFontStyle } from "../../theme";
import { BAND_OPACITY_BY_STATUS, CHART_COLOR_BY_STATUS } from "../../theme/chartColors";
import { buildGrowthChart } from "../../utils/growthChart";

const HEIGHT = 210;

function renderLabel(label, textProps) {
  const { fontFamily, fontSize } = getFontStyle(label, "small", "regular");
  return (
    <SvgText key={label} fontFamily={fontFamily} fontSize={fontSize} fill={colors.secondaryText} {...textProps}>
      {label}
    </SvgText>
  );
}

function renderChart({ frame, bands, medianPath, linePath, points, xTicks, yTicks }) {
  const latestPoint = points.at(-1);
  return (
    <>
      {yTicks.map(({ position }) => (
        <Line key={position} x1={frame.left} x2={frame.right} y1={position} y2={position} stroke={colors.background} />
      ))}
      {bands.map(({ status, path }) => (
        <Path key={status} d={path} fill={CHART_COLOR_BY_STATUS[status]} fillOpacity={BAND_OPACITY_BY_STATUS[status]} />
      ))}
      {Boolean(medianPath) && <Path d={medianPath} fill="none" stroke={colors.chartNormal} strokeDasharray="3 4" />}
      <Path d={linePath} fill="none" stroke={colors.text} strokeWidth={2} strokeLinejoin="round" />
      {points.slice(0, -1).map(({ entryId, x, y }) => (
        <Circle key={entryId} cx={x} cy={y} r={3} fill={colors.card} stroke={colors.text} strokeWidth={1.8} />
      ))}
      <Circle
        cx={latestPoint.x}
        cy={latestPoint.y}
        r={6}
        fill={CHART_COLOR_BY_STATUS[latestPoint.status] ?? colors.text}
        stroke={colors.text}
        strokeWidth={2}
      />
      <>
        {yTicks.map(({ label, position }) =>
          renderLabel(label, { x: frame.left - 8, y: position + 4, textAnchor: "end" }),
        )}
      </>
      <>
        {xTicks.map(({ label, position }) => renderLabel(label, { x: position, y: HEIGHT - 6, textAnchor: "middle" }))}
      </>
    </>
  );
}

/** The non-empty `series` of listChartPoints on the bands of `indicator`. `label` describes it to screen readers. */
export default function WhoBandChart({ child, series, indicator, label }) {
  const [width, setWidth] = useState(0);

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={styles.chart}
    >
      {width > 0 && (
        <Svg width={width} height={HEIGHT}>
          {renderChart(buildGrowthChart({ child, series, indicator, width, height: HEIGHT }))}
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { height: HEIGHT },
});

import { colors } from "./colors";

export const CHART_COLOR_BY_STATUS = {
  normal: colors.chartNormal,
  moderate: colors.chartModerate,
  severe: colors.chartSevere,
};

export const BAND_OPACITY_BY_STATUS = { normal: 0.28, moderate: 0.45, severe: 0.16 };

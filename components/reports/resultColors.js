import { colors } from "../../theme";
import { CHART_COLOR_BY_STATUS } from "../../theme/chartColors";

/** The chart colour of each figure of a growth condition or of anaemia, by the figure's name. */
export const COLOR_BY_RESULT = { ...CHART_COLOR_BY_STATUS, mild: colors.chartMild, notMeasured: colors.border };

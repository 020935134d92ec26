export { buttonGradient, colors, tints, tones } from "./colors";
export { radii, shadows, sizes, spacing } from "./metrics";
export { getFontStyle, MAX_FONT_SCALE } from "./typography";

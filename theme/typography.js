import mapValues from "lodash/mapValues";

export const textVariants = {
  display: { fontSize: 34, lineHeight: 44, weight: "bold" },
  title: { fontSize: 24, lineHeight: 32, weight: "bold" },
  heading: { fontSize: 20, lineHeight: 26, weight: "bold" },
  subheading: { fontSize: 17, lineHeight: 24, weight: "bold" },
  label: { fontSize: 15, lineHeight: 22, weight: "semibold" },
  body: { fontSize: 15, lineHeight: 22, weight: "regular" },
  caption: { fontSize: 13, lineHeight: 19, weight: "regular" },
  small: { fontSize: 12, lineHeight: 17, weight: "semibold" },
};

// Layouts are checked up to 130%; the cap keeps the largest system sizes from hiding controls.
export const MAX_FONT_SCALE = 1.5;

const LATIN_FAMILIES = {
  regular: "PlusJakartaSans_400Regular",
  semibold: "PlusJakartaSans_600SemiBold",
  bold: "PlusJakartaSans_700Bold",
};
const DEVANAGARI_FAMILIES = { regular: "Mukta_400Regular", semibold: "Mukta_600SemiBold", bold: "Mukta_700Bold" };
const DEVANAGARI_PATTERN = /[\u0900-\u097F]/;
// Vowel signs stand above and below the line, and Android clips them at a tighter line height.
const DEVANAGARI_LINE_HEIGHT_RATIO = 1.5;

const buildLatinFont = ({ fontSize, lineHeight }, fontFamily) => ({ fontFamily, fontSize, lineHeight });

function buildDevanagariFont(textVariant, fontFamily) {
  // Mukta is drawn smaller than Plus Jakarta Sans at the same size.
  const fontSize = textVariant.fontSize + 1;
  return { fontFamily, fontSize, lineHeight: Math.round(fontSize * DEVANAGARI_LINE_HEIGHT_RATIO) };
}

const buildFonts = (families, buildFont) =>
  mapValues(textVariants, (textVariant) => mapValues(families, (fontFamily) => buildFont(textVariant, fontFamily)));

const LATIN_FONTS = buildFonts(LATIN_FAMILIES, buildLatinFont);
const DEVANAGARI_FONTS = buildFonts(DEVANAGARI_FAMILIES, buildDevanagariFont);

/** Chooses the typeface by the script of `text`, since Plus Jakarta Sans has no Devanagari glyphs. */
export function getFontStyle(text, variant, weight = textVariants[variant].weight) {
  return (DEVANAGARI_PATTERN.test(text) ? DEVANAGARI_FONTS : LATIN_FONTS)[variant][weight];
}

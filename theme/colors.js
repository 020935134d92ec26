export const colors = {
  background: "#EEF7F3",
  transparentBackground: "#EEF7F300",
  card: "#FFFFFF",
  border: "#DCE8E3",
  inputBorder: "#C3D5CE",
  primary: "#0A7463",
  primaryTint: "#D9EFE7",
  text: "#12302B",
  secondaryText: "#526A65",
  inverseText: "#FFFFFF",
  severe: "#B3261E",
  moderate: "#8A5300",
  normal: "#1B6E3C",
  information: "#2456B3",
  chartNormal: "#47AD86",
  chartMild: "#F8DE8F",
  chartModerate: "#F2B233",
  chartSevere: "#D9483B",
  backdrop: "#12302B80",
};

export const buttonGradient = ["#0D836F", "#086656"];

// Each foreground has a contrast of at least 4.5:1 on its background.
export const tones = {
  primary: { foreground: colors.primary, background: colors.primaryTint },
  severe: { foreground: colors.severe, background: "#FDE7E4" },
  moderate: { foreground: colors.moderate, background: "#FFF0CF" },
  normal: { foreground: colors.normal, background: "#DFF3E4" },
  information: { foreground: colors.information, background: "#E5EEFF" },
  neutral: { foreground: colors.secondaryText, background: colors.background },
};

export const tints = {
  teal: tones.primary.background,
  green: tones.normal.background,
  yellow: tones.moderate.background,
  blue: tones.information.background,
  red: tones.severe.background,
  violet: "#F0EBFF",
  pink: "#FFEAF1",
  grey: colors.background,
};

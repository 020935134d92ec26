export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radii = { small: 14, control: 20, card: 24, sheet: 30, pill: 999 };

export const sizes = { touchTarget: 48, control: 56, tabBar: 68 };

export const shadows = {
  card: "0 4px 14px rgba(18, 48, 43, 0.05)",
  floating: "0 8px 22px rgba(18, 48, 43, 0.14)",
  button: "0 6px 14px rgba(10, 116, 99, 0.25)",
};

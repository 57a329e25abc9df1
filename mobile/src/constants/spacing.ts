export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radius = { sm: 8, md: 12, lg: 16, card: 24, pill: 999 } as const;

export const sizes = {
  touchTarget: 44,
  control: 52,
  contentWidth: 600,
  wideContentWidth: 1120,
} as const;

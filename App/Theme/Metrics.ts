export const Spacing = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24} as const;

export const Metrics = {
  controlRadius: 10,
  cardRadius: 12,
  pillRadius: 999,
  controlHeight: 56,
  touchTarget: 48,
  maxContentWidth: 640,
  maxDialogWidth: 440,
} as const;

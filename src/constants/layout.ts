export const SPACING = { tiny: 4, small: 8, gap: 12, card: 14, gutter: 16, section: 24 } as const;

export const RADII = { chip: 8, control: 10, card: 16, sheet: 20, capsule: 999 } as const;

export const SIZES = { touchTarget: 44, control: 48, mainButton: 56, tabBar: 64 } as const;

export const PRESSED_OPACITY = 0.7;
export const DISABLED_OPACITY = 0.5;

export const space = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 32 } as const;

export const radius = { badge: 8, control: 12, card: 16, sheet: 24, pill: 999 } as const;

export const size = {
  touch: 44,
  control: 55,
  search: 50,
  tabBar: 60,
  picture: 200,
  /** In a wider window, content stays a readable column. */
  column: 640,
} as const;

export const PRESSED_OPACITY = 0.6;
export const DISABLED_OPACITY = 0.35;

export const floatingShadow = { boxShadow: '0 4px 14px rgba(0, 0, 0, 0.3)' } as const;

export const softSpring = { damping: 22, stiffness: 220, mass: 1 } as const;

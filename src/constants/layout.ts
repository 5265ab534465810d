export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const radius = {
  tag: 8,
  chip: 10,
  tile: 12,
  button: 14,
  card: 16,
  highlight: 20,
  sheet: 24,
  full: 999,
} as const;

/** Heights in points. `touchTarget` is the minimum for anything that can be pressed. */
export const sizes = { touchTarget: 44, control: 52, tile: 44, image: 48 } as const;

export const PRESSED_OPACITY = 0.65;

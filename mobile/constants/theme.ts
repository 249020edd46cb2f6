import type { Zone } from '@exerta/domain/zones';

const FIXED_COLORS = {
  white: '#FFFFFF',
  black: '#000000',
  primary: '#49C5B6',
  /** Text and icons on `primary`, a zone fill or `violet`. */
  onPrimary: '#102C28',
  heroStart: '#14766A',
  heroEnd: '#12312C',
  /** Progress and confirmation on the hero gradient. */
  heroAccent: '#BAF7E1',
  violet: '#BDA6FF',
  zone1: '#5AA9F5',
  zone2: '#45C97C',
  zone3: '#F2C230',
  zone4: '#FF8F3F',
  zone5: '#FF5468',
};

export const LIGHT_COLORS = {
  ...FIXED_COLORS,
  background: '#F4F4F7',
  card: '#FFFFFF',
  raised: '#EDEDF1',
  border: '#E5E5EA',
  text: '#262729',
  muted: '#646569',
  primaryText: '#127065',
  violetText: '#6B3FD9',
  success: '#1E7534',
  warning: '#B23A00',
  error: '#C80014',
  zone1Text: '#1565B3',
  zone2Text: '#1B7542',
  zone3Text: '#806200',
  zone4Text: '#A84A00',
  zone5Text: '#C21D38',
};

export type ThemeColors = typeof LIGHT_COLORS;
export type ColorName = keyof ThemeColors;

export const DARK_COLORS: ThemeColors = {
  ...FIXED_COLORS,
  background: '#1E1F23',
  card: '#2B2D33',
  raised: '#373941',
  border: '#3F4149',
  text: '#FAFAFA',
  muted: '#AEAFB5',
  primaryText: '#5FD6C7',
  violetText: FIXED_COLORS.violet,
  success: '#30D158',
  warning: '#FFB340',
  error: '#FF7A73',
  zone1Text: FIXED_COLORS.zone1,
  zone2Text: FIXED_COLORS.zone2,
  zone3Text: FIXED_COLORS.zone3,
  zone4Text: FIXED_COLORS.zone4,
  zone5Text: '#FF7A89',
};

export function getZoneColor(zone: Zone): ColorName {
  return `zone${zone}`;
}

export function getZoneTextColor(zone: Zone): ColorName {
  return `zone${zone}Text`;
}

/** The opacities at which a text color becomes the background of a component. */
export const TINT_OPACITIES = { tag: 0.1, banner: 0.14 } as const;

/** Returns the `#RRGGBB` color `hex` with an `opacity` of 0 to 1. */
export function applyOpacity(hex: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return hex + alpha.toString(16).padStart(2, '0');
}

/** A phone needs one font family per weight. */
export const FONT_FAMILIES = {
  regular: 'PlusJakartaSans_400Regular',
  medium: 'PlusJakartaSans_500Medium',
  semibold: 'PlusJakartaSans_600SemiBold',
  bold: 'PlusJakartaSans_700Bold',
} as const;
export type FontWeight = keyof typeof FONT_FAMILIES;

/** `maxScale` limits how far the system's text size enlarges a style. */
export const TEXT_STYLES = {
  effort: { fontSize: 112, lineHeight: 132, weight: 'bold', maxScale: 1 },
  hero: { fontSize: 48, lineHeight: 58, weight: 'bold', maxScale: 1.1 },
  title: { fontSize: 28, lineHeight: 36, weight: 'bold', maxScale: 1.3 },
  figure: { fontSize: 24, lineHeight: 30, weight: 'bold', maxScale: 1.3 },
  section: { fontSize: 20, lineHeight: 26, weight: 'bold', maxScale: 1.5 },
  heading: { fontSize: 17, lineHeight: 23, weight: 'semibold', maxScale: 1.8 },
  body: { fontSize: 15, lineHeight: 21, weight: 'regular', maxScale: 2 },
  label: { fontSize: 13, lineHeight: 18, weight: 'regular', maxScale: 2 },
  /** A label in a control, a tag or a table, which has no room to wrap. */
  compactLabel: { fontSize: 13, lineHeight: 18, weight: 'regular', maxScale: 1.3 },
  caption: { fontSize: 11, lineHeight: 14, weight: 'semibold', maxScale: 1.3 },
} as const;
export type TextVariant = keyof typeof TEXT_STYLES;

export const RADII = { tile: 14, card: 20, hero: 28 } as const;

export const SCREEN_PADDING = 20;
export const CARD_GAP = 12;

export const FLOATING_SHADOW = { boxShadow: '0 4px 14px rgba(0, 0, 0, 0.18)' } as const;

const lightPalette = {
  brand: '#5A1FF0',
  brandFill: '#5A1FF0',
  brandTint: '#F1ECFF',
  brandMuted: '#D6C7FB',
  page: '#F7F7FA',
  surface: '#FFFFFF',
  sunken: '#F1F1F5',
  elevated: '#FFFFFF',
  border: '#E7E7ED',
  primary: '#12121A',
  secondary: '#4B4B58',
  tertiary: '#6C6C7A',
  neutral: '#4B4B58',
  neutralTint: '#F1F1F5',
  accent: '#B4471A',
  accentTint: '#FDEFE7',
  success: '#0F7A3D',
  successTint: '#E7F7EE',
  warning: '#92500A',
  warningTint: '#FFF4E0',
  error: '#C42323',
  errorTint: '#FDEEEE',
  info: '#1D5BD6',
  infoTint: '#EAF1FF',
  // The same in both themes: these sit on the gradient, on a fill or on a photo.
  alertFill: '#D92D2D',
  onFill: '#FFFFFF',
  onFillMuted: 'rgba(255, 255, 255, 0.88)',
  glass: 'rgba(255, 255, 255, 0.18)',
  scrim: 'rgba(16, 17, 22, 0.66)',
  backdrop: '#000000',
  brandOnWhite: '#5A1FF0',
  coral: '#F08A5D',
};

export type Palette = typeof lightPalette;
export type ColorName = keyof Palette;

const darkPalette: Palette = {
  ...lightPalette,
  brand: '#B39BFF',
  brandFill: '#7040F5',
  brandTint: '#271B4D',
  brandMuted: '#3A2A70',
  page: '#101116',
  surface: '#1A1B23',
  sunken: '#23252F',
  elevated: '#3A3D4D',
  border: '#2B2D39',
  primary: '#F2F3F7',
  secondary: '#B9BCC9',
  tertiary: '#9194A5',
  neutral: '#B9BCC9',
  neutralTint: '#23252F',
  accent: '#FFAA80',
  accentTint: '#3A2215',
  success: '#5AD692',
  successTint: '#12301F',
  warning: '#F5C15C',
  warningTint: '#33280D',
  error: '#FF8F8F',
  errorTint: '#3A1717',
  info: '#8AB4FF',
  infoTint: '#15254A',
};

export const palettes = { light: lightPalette, dark: darkPalette };

/** A text colour that has a matching `…Tint` background. */
export type Tone = 'brand' | 'neutral' | 'accent' | 'success' | 'warning' | 'error' | 'info';

export const gradient = { colors: ['#31108C', '#5A1FF0', '#B45F98'], locations: [0, 0.58, 1] } as const;

export const spacing = { none: 0, xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export type SpacingName = keyof typeof spacing;

export const radius = { small: 8, control: 12, card: 16, hero: 20, sheet: 24, pill: 999 } as const;

export const sizes = { touchTarget: 44, button: 48, smallButton: 40, input: 46, chip: 34 } as const;

export const shadows = {
  raised: '0 4px 16px rgba(18, 18, 26, 0.10)',
  control: '0 1px 3px rgba(18, 18, 26, 0.14)',
} as const;

export const typography = {
  figure: { fontSize: 32, lineHeight: 40, fontWeight: '700' },
  title: { fontSize: 24, lineHeight: 32, fontWeight: '700' },
  price: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  section: { fontSize: 17, lineHeight: 24, fontWeight: '600' },
  bodyStrong: { fontSize: 15, lineHeight: 21, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 21, fontWeight: '400' },
  secondaryStrong: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  secondary: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  captionStrong: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
} as const;

export type TextVariant = keyof typeof typography;

export const MAX_FONT_SCALE = 1.6;
/** For text in a cell of fixed width, which cannot wrap. */
export const COMPACT_FONT_SCALE = 1.15;

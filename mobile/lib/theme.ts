const SHARED_COLORS = {
  white: '#FFFFFF',
  gold: '#C9952A',
  /** Behind the spoken word, and the games card. */
  highlight: '#F2C55C',
  /** Text on `highlight`, `panel` and `white`, which are light in both themes. */
  ink: '#1A1A1A',
  /** The textbook viewer, dark in both themes. */
  viewer: '#18211B',
  'viewer-control': '#39413B',
  scrim: '#00000099',
  /** An inactive control on a coloured header. */
  'header-control': '#00000033',
  danger: '#C62828',
  /** The games' towers. */
  stone: '#F3E2BC',
  'stone-border': '#C4A066',
};

const LIGHT_COLORS = {
  ...SHARED_COLORS,
  background: '#F5F5F0',
  card: '#FFFFFF',
  inset: '#ECECE5',
  /** Behind lesson pictures, which are drawn for a light ground. */
  panel: '#E8F5E9',
  border: '#DCDCD4',
  'input-border': '#85897F',
  foreground: '#1A1A1A',
  muted: '#585E56',
  primary: '#1B5E20',
  'primary-text': '#1B5E20',
  /** The current subject's colour; see `AccentScope`. */
  accent: '#1B5E20',
  'accent-text': '#1B5E20',
  'success-background': '#E3F5E5',
  'success-border': '#2E7D32',
  'success-text': '#1B5E20',
  'gold-background': '#FFF8E1',
  'gold-border': '#C9952A',
  'gold-text': '#6F4E00',
  'danger-background': '#FDECEA',
  'danger-border': '#C62828',
  'danger-text': '#B01C1C',
  /** The games' background: day in this theme, night in the dark one. */
  sky: '#CDEBFA',
  cloud: '#F2FAFE',
  grass: '#7CBF6A',
};

export type ThemeColors = typeof LIGHT_COLORS;
export type ColorName = keyof ThemeColors;

const DARK_COLORS: ThemeColors = {
  ...SHARED_COLORS,
  background: '#111612',
  card: '#1C241E',
  inset: '#262F28',
  panel: '#DDE9DE',
  border: '#3A453C',
  'input-border': '#7F8B81',
  foreground: '#F1F2EE',
  muted: '#B4BCB2',
  primary: '#2E7D32',
  'primary-text': '#93DB98',
  accent: '#2E7D32',
  'accent-text': '#93DB98',
  'success-background': '#16301B',
  'success-border': '#58A85E',
  'success-text': '#A3E6A8',
  'gold-background': '#322912',
  'gold-border': '#B08427',
  'gold-text': '#F6D582',
  'danger-background': '#3A1B1B',
  'danger-border': '#E06B6B',
  'danger-text': '#FFB1AB',
  sky: '#14263A',
  cloud: '#213851',
  grass: '#1F4A2A',
};

export const THEMES = { light: LIGHT_COLORS, dark: DARK_COLORS };
export const COLOR_NAMES = Object.keys(LIGHT_COLORS);

export const BRAND_GRADIENT = ['#2E7D32', '#154716'] as const;
export const GOLD_GRADIENT = ['#FFE7A8', SHARED_COLORS.highlight] as const;

export const FIELD_COLORS = {
  ear: '#F7CB5B',
  earBorder: '#A9761A',
  sprout: '#9BD67F',
  olive: '#5E7F4A',
  soil: '#94663D',
  furrow: '#7A5130',
};

const SERIES_COLORS = ['#F2766B', '#4DA8F0', '#F5B82E', '#5CBF73', '#B08AE8'] as const;

/** Distinguishes adjacent bars or balloons. `ink` is legible on each colour. */
export function getSeriesColor(index: number): string {
  return SERIES_COLORS[index % SERIES_COLORS.length] ?? SERIES_COLORS[0];
}

export const FONT_FAMILIES = {
  regular: 'Cairo_400Regular',
  strong: 'Cairo_700Bold',
  naskh: 'NotoNaskhArabic_500Medium',
};

export const MIN_TABLET_SIDE = 600;
/** A phone's browser in landscape, or a split screen. */
export const LOW_WINDOW = { minWidth: 560, maxHeight: 480 };
export const ROOT_FONT_SIZE = 16;

/** Size and line height. Naskh lines are tall enough for two stacked vowel marks. */
export const FONT_SIZES = {
  caption: ['1rem', '1.625rem'],
  body: ['1.125rem', '1.875rem'],
  heading: ['1.25rem', '2.125rem'],
  title: ['1.5rem', '2.5rem'],
  display: ['2rem', '3.25rem'],
  figure: ['18px', '26px'],
  glyph: ['44px', '72px'],
  'glyph-large': ['84px', '128px'],
  reading: ['1.5rem', '2.875rem'],
  'reading-large': ['2rem', '3.625rem'],
};

export const RADII = {
  none: '0px',
  sm: '8px',
  md: '12px',
  lg: '16px',
  xl: '20px',
  '2xl': '28px',
  full: '9999px',
};
export const TOUCH_TARGET_SIZE = 56;
export const CONTENT_MAX_WIDTH = 700;

/** Blends two `#RRGGBB` colours; `ratio` 0 gives `from` and 1 gives `to`. */
export function mixColors(from: string, to: string, ratio: number): string {
  const channels = [1, 3, 5].map((offset) => {
    const [start = 0, end = 0] = [from, to].map((color) => parseInt(color.slice(offset, offset + 2), 16));
    return Math.round(start + (end - start) * ratio)
      .toString(16)
      .padStart(2, '0');
  });
  return `#${channels.join('')}`;
}

export function createGradient(color: string): readonly [string, string] {
  return [color, mixColors(color, '#000000', 0.22)];
}

export function createAccentColors(color: string, isDark: boolean) {
  return {
    accent: color,
    'accent-text': isDark ? mixColors(color, '#FFFFFF', 0.55) : mixColors(color, '#000000', 0.15),
  };
}

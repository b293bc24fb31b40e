/** Pictures stand on a light panel in both themes. */
export const COLORS = {
  ink: '#1D2A22',
  muted: '#55605A',
  grid: '#B4BFB5',
  surface: '#FFFFFF',
  accent: '#B23A08',
  highlight: '#FFD34D66',
};

export const GOLD = { fill: '#FFC94D', stroke: '#835700', tint: '#FFF3D1' };
export const BLUE = { fill: '#7DBEF7', stroke: '#155A9E', tint: '#DFEEFC' };
export const GREEN = { fill: '#86D18C', stroke: '#22682A', tint: '#D3EFD5' };
export const RED = { fill: '#F7A097', stroke: '#A52C21', tint: '#FDE4E1' };
export const PURPLE = { fill: '#C3A6F0', stroke: '#6238A8', tint: '#EEE5FB' };
export const ORANGE = { fill: '#FFB070', stroke: '#994400', tint: '#FFE9D6' };
export type Tone = typeof GOLD;

const SERIES_TONES = [GOLD, BLUE, GREEN, RED, PURPLE, ORANGE];

export function getSeriesTone(index: number): Tone {
  return SERIES_TONES[index % SERIES_TONES.length] ?? GOLD;
}

/** Colours that a lesson can name, saturated enough for a pupil to name them too. */
export const NAMED_COLORS = {
  red: { ...RED, fill: '#F4645C', ar: 'أحمر' },
  blue: { ...BLUE, fill: '#4A9FF0', ar: 'أزرق' },
  green: { ...GREEN, fill: '#56BB5E', ar: 'أخضر' },
  yellow: { ...GOLD, fill: '#FFDD3C', ar: 'أصفر' },
  orange: { ...ORANGE, fill: '#FF9838', ar: 'برتقالي' },
  purple: { ...PURPLE, fill: '#AB7DEA', ar: 'بنفسجي' },
  white: { fill: COLORS.surface, stroke: COLORS.ink, tint: COLORS.surface, ar: 'أبيض' },
};

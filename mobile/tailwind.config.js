const {
  COLOR_NAMES,
  FONT_FAMILIES,
  FONT_SIZES,
  LOW_WINDOW,
  MIN_TABLET_SIDE,
  RADII,
  CONTENT_MAX_WIDTH,
  TOUCH_TARGET_SIZE,
} = require('./lib/theme');

// Spacing is in px and type in rem, so that a larger text setting enlarges only the text.
const spacing = Object.fromEntries(
  Array.from({ length: 161 }, (_, halfUnitCount) => [halfUnitCount / 2, `${halfUnitCount * 2}px`]),
);

// Even unused, each of these declares CSS variables on every element.
const DISABLED_PLUGINS = [
  'backdropFilter',
  'borderSpacing',
  'boxShadow',
  'filter',
  'fontVariantNumeric',
  'gradientColorStops',
  'ringWidth',
  'scrollSnapType',
];

module.exports = {
  content: ['./{app,components,lib}/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  corePlugins: Object.fromEntries(DISABLED_PLUGINS.map((name) => [name, false])),
  safelist: [...COLOR_NAMES, ...Object.keys(FONT_SIZES)].map((name) => `text-${name}`),
  theme: {
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(COLOR_NAMES.map((name) => [name, `var(--${name})`])),
    },
    screens: {
      small: { max: '359px' },
      low: { raw: `(min-width: ${LOW_WINDOW.minWidth}px) and (max-height: ${LOW_WINDOW.maxHeight}px)` },
      tablet: { raw: `(min-width: ${MIN_TABLET_SIDE}px) and (min-height: ${MIN_TABLET_SIDE}px)` },
    },
    spacing: { ...spacing, touch: `${TOUCH_TARGET_SIZE}px` },
    fontFamily: FONT_FAMILIES,
    fontSize: FONT_SIZES,
    borderRadius: RADII,
    keyframes: {
      pop: { '40%': { transform: 'scale(1.08)' } },
      shake: { '25%': { transform: 'translateX(-6px)' }, '75%': { transform: 'translateX(6px)' } },
      pulse: { '50%': { opacity: '0.5' } },
    },
    animation: { pop: 'pop 250ms', shake: 'shake 130ms 2', pulse: 'pulse 1.6s infinite' },
    extend: {
      maxWidth: { content: `${CONTENT_MAX_WIDTH}px` },
      // The player's two columns in a low window.
      width: { step: '56%', side: '44%' },
    },
  },
};

import type { TextDirection } from '@sunbula/core';
import clsx from 'clsx';
import { Text as NativeText, Platform, type TextProps as NativeTextProps } from 'react-native';
import { useDirection } from '@/lib/hooks/use-direction';
import { FONT_SIZES, ROOT_FONT_SIZE, type ColorName } from '@/lib/theme';
import { toDomProps } from './dom-props';

const VARIANTS = {
  /** For parents only: pupil text is at least 18 pt. */
  caption: { fontClassName: 'font-regular', size: 'caption' },
  body: { fontClassName: 'font-regular', size: 'body' },
  label: { fontClassName: 'font-strong', size: 'body' },
  heading: { fontClassName: 'font-strong', size: 'heading' },
  title: { fontClassName: 'font-strong', size: 'title' },
  display: { fontClassName: 'font-strong', size: 'display' },
  /** A label inside a drawing, which has a fixed size. */
  figure: { fontClassName: 'font-regular', size: 'figure' },
  exponent: { fontClassName: 'font-naskh', size: 'body' },
  arabic: { fontClassName: 'font-naskh', size: 'reading' },
  arabicLarge: { fontClassName: 'font-naskh', size: 'reading-large' },
  /** A single letter, syllable or number. */
  glyph: { fontClassName: 'font-naskh', size: 'glyph' },
  /** The letter or number that a step teaches. */
  glyphLarge: { fontClassName: 'font-naskh', size: 'glyph-large' },
  latin: { fontClassName: 'font-regular', size: 'title' },
} as const;

const DIRECTION_MARKS = { rtl: '\u200F', ltr: '\u200E' };

/** react-native-web ignores `maxFontSizeMultiplier`. */
function limitFontSize(size: keyof typeof FONT_SIZES, maxMultiplier: number | null | undefined) {
  if (!maxMultiplier) return undefined;
  const [fontSize, lineHeight] = FONT_SIZES[size].map(
    (length) => `min(${length}, ${parseFloat(length) * ROOT_FONT_SIZE * maxMultiplier}px)`,
  );
  return { fontSize, lineHeight };
}

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  color?: ColorName;
  isCentered?: boolean;
  /** Defaults to the surrounding layout direction. */
  direction?: TextDirection;
}

/** Owns font, direction and line height. Never nest it: Android breaks Arabic joining at a nested Text. */
export function Text({
  variant = 'body',
  color = 'foreground',
  isCentered,
  direction: ownDirection,
  className,
  ...props
}: TextProps) {
  const layoutDirection = useDirection();
  const direction = ownDirection ?? layoutDirection;
  const { fontClassName, size } = VARIANTS[variant];
  const classes = clsx(
    fontClassName,
    `text-${size}`,
    `text-${color}`,
    isCentered && 'text-center',
    className,
  );
  if (Platform.OS === 'web') {
    const browserProps = { ...props, dir: direction, className: classes };
    const domProps = toDomProps(browserProps, 'text');
    const Element = props.role === 'heading' ? 'h1' : 'div';
    return domProps ? (
      <Element {...domProps} style={limitFontSize(size, props.maxFontSizeMultiplier)} />
    ) : (
      <NativeText {...browserProps} />
    );
  }

  // Native text mirrors `textAlign` under RTL, so `left` is the start of the line. Android ignores
  // `writingDirection` and takes the first strong character, which the direction mark supplies.
  return (
    <NativeText
      textBreakStrategy="simple"
      allowFontScaling={FONT_SIZES[size][0]?.endsWith('rem')}
      {...props}
      className={classes}
      style={[
        { direction, writingDirection: direction, textAlign: isCentered ? 'center' : 'left' },
        props.style,
      ]}
    >
      {DIRECTION_MARKS[direction]}
      {props.children}
    </NativeText>
  );
}

import type { TextDirection } from '@sunbula/core';
import clsx from 'clsx';
import {
  Text as NativeText,
  Platform,
  StyleSheet,
  type AccessibilityProps,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
import { useDirection } from '@/lib/hooks/use-direction';
import { FONT_SIZES, ROOT_FONT_SIZE, type ColorName } from '@/lib/theme';
import { useDomProps } from './dom-props';
import { fitNaskhMarks } from './naskh-marks';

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

const ANDROID_15_API_LEVEL = 35;
const DIRECTION_MARKS = { rtl: '\u200F', ltr: '\u200E' };

/** The browser's equivalent of `maxFontSizeMultiplier`. */
function limitFontSize(size: keyof typeof FONT_SIZES, maxMultiplier: number) {
  const [fontSize, lineHeight] = FONT_SIZES[size].map(
    (length) => `min(${length}, ${parseFloat(length) * ROOT_FONT_SIZE * maxMultiplier}px)`,
  );
  return { fontSize, lineHeight } as TextStyle;
}

export interface TextProps
  extends
    AccessibilityProps,
    Pick<NativeTextProps, 'children' | 'className' | 'maxFontSizeMultiplier' | 'style' | 'testID'> {
  /** Truncates the text with an ellipsis. */
  numberOfLines?: 1;
  onPress?(): void;
  variant?: keyof typeof VARIANTS;
  color?: ColorName;
  isCentered?: boolean;
  /** Defaults to the surrounding layout direction. */
  direction?: TextDirection;
}

interface PlatformTextProps extends TextProps {
  direction: TextDirection;
  variant: keyof typeof VARIANTS;
}

function BrowserText({
  direction,
  variant,
  numberOfLines,
  maxFontSizeMultiplier,
  ...props
}: PlatformTextProps) {
  const Element = props.role === 'heading' ? 'h1' : 'div';
  const className = clsx(props.className, numberOfLines && 'max-w-full truncate');
  const style = maxFontSizeMultiplier
    ? [limitFontSize(VARIANTS[variant].size, maxFontSizeMultiplier), props.style]
    : props.style;
  return <Element {...useDomProps({ ...props, className, style }, 'text')} dir={direction} />;
}

/**
 * Native text mirrors `textAlign` under RTL, so `left` is the start of the line. Android ignores
 * `writingDirection` and takes the first strong character, which the direction mark supplies.
 */
function PhoneText({ direction, variant, isCentered, style, children, ...props }: PlatformTextProps) {
  const { fontClassName, size } = VARIANTS[variant];
  const marksStyle =
    fontClassName === 'font-naskh' && fitNaskhMarks(String(children), size, StyleSheet.flatten(style));
  // Android 15 draws a line slightly wider than React Native measured it, and wraps its last word out of
  // sight. A trailing space is measured but never wraps, so it leaves room for the difference.
  const hasTrailingSpace =
    Platform.OS === 'android' && Platform.Version >= ANDROID_15_API_LEVEL && !props.numberOfLines;
  return (
    <NativeText
      textBreakStrategy="simple"
      suppressHighlighting
      allowFontScaling={FONT_SIZES[size][0]?.endsWith('rem')}
      {...props}
      style={[
        { direction, writingDirection: direction, textAlign: isCentered ? 'center' : 'left' },
        style,
        marksStyle,
      ]}
    >
      {DIRECTION_MARKS[direction]}
      {children}
      {hasTrailingSpace && ' '}
    </NativeText>
  );
}

const PlatformText = Platform.OS === 'web' ? BrowserText : PhoneText;

/** Owns font, direction and line height. Never nest it: Android breaks Arabic joining at a nested Text. */
export function Text({ variant = 'body', color = 'foreground', direction, className, ...props }: TextProps) {
  const layoutDirection = useDirection();
  const { fontClassName, size } = VARIANTS[variant];
  return (
    <PlatformText
      {...props}
      direction={direction ?? layoutDirection}
      variant={variant}
      className={clsx(
        fontClassName,
        `text-${size}`,
        `text-${color}`,
        props.isCentered && 'text-center',
        className,
      )}
    />
  );
}

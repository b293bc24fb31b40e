import type { TextDirection } from '@sunbula/core';
import clsx from 'clsx';
import { Text as NativeText, Platform, type TextProps as NativeTextProps } from 'react-native';
import { useDirection } from '@/lib/hooks/use-direction';
import type { ColorName } from '@/lib/theme';
import { toDomProps } from './dom-props';

const VARIANT_CLASSES = {
  /** For parents only: pupil text is at least 18 pt. */
  caption: 'font-regular text-caption',
  body: 'font-regular text-body',
  label: 'font-strong text-body',
  heading: 'font-strong text-heading',
  title: 'font-strong text-title',
  display: 'font-strong text-display',
  /** A label inside a drawing, which has a fixed size. */
  figure: 'font-regular text-figure',
  exponent: 'font-naskh text-body',
  arabic: 'font-naskh text-reading',
  arabicLarge: 'font-naskh text-reading-large',
  /** A single letter, syllable or number. */
  glyph: 'font-naskh text-glyph',
  latin: 'font-regular text-title',
};

const DIRECTION_MARKS = { rtl: '\u200F', ltr: '\u200E' };

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANT_CLASSES;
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
  const classes = clsx(VARIANT_CLASSES[variant], `text-${color}`, isCentered && 'text-center', className);
  if (Platform.OS === 'web') {
    const browserProps = { ...props, dir: direction, className: classes };
    const domProps = toDomProps(browserProps, 'text');
    const Element = props.role === 'heading' ? 'h1' : 'div';
    return domProps ? <Element {...domProps} /> : <NativeText {...browserProps} />;
  }

  // Native text mirrors `textAlign` under RTL, so `left` is the start of the line. Android ignores
  // `writingDirection` and takes the first strong character, which the direction mark supplies.
  return (
    <NativeText
      textBreakStrategy="simple"
      allowFontScaling={variant !== 'figure' && variant !== 'glyph'}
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

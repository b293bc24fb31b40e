import { detectTextDirection, stripTashkeel } from '@sunbula/core';
import type { ComponentProps } from 'react';
import { ContentText } from './ContentText';

/** The longest text that fits one line in the large size on a 360 pt screen. */
const MAX_LARGE_TEXT_LENGTH = 24;

/** The sum, word or sentence that a step works on. */
export function Caption({
  text,
  glyphVariant,
}: Pick<ComponentProps<typeof ContentText>, 'text' | 'glyphVariant'>) {
  // Large English text is bold at the same size, so it needs no limit.
  const isLarge =
    detectTextDirection(text, 'rtl') === 'ltr' || stripTashkeel(text).length <= MAX_LARGE_TEXT_LENGTH;
  return (
    <ContentText text={text} isLarge={isLarge} glyphVariant={glyphVariant} isCentered color="accent-text" />
  );
}

import {
  detectTextDirection,
  insertNoBreakSpaces,
  isolateLatinPhrases,
  parseMathText,
  stripTashkeel,
  toTextbookNotation,
} from '@sunbula/core';
import { memo, useContext } from 'react';
import { Text, type TextProps } from '@/components/ui/Text';
import { useDirection } from '@/lib/hooks/use-direction';
import { TextbookNotationContext } from './content-context';
import { MathText } from './MathText';

const MAX_GLYPH_TEXT_LENGTH = 2;
/** Up to 6 separate letters that a pupil compares or counts. */
const LETTER_LIST_PATTERN = /^\p{L}(?: [\p{L}–]){1,5}$/u;

interface ContentTextProps extends Pick<
  TextProps,
  'color' | 'isCentered' | 'className' | 'testID' | 'maxFontSizeMultiplier'
> {
  text: string;
  isLarge?: boolean;
  /** The variant of a single large letter or number. */
  glyphVariant?: 'glyph' | 'glyphLarge';
  /** Lets a line break at every space, for a container narrower than an equation. */
  isNarrow?: boolean;
}

/** Lesson text in its own direction and reading font, with mathematical notation laid out. */
export const ContentText = memo(function ContentText({
  text,
  isLarge,
  glyphVariant = 'glyph',
  isNarrow,
  ...props
}: ContentTextProps) {
  const direction = detectTextDirection(text, useDirection());
  const isArabic = direction === 'rtl';
  const baseText = stripTashkeel(text);
  const isLetterList = LETTER_LIST_PATTERN.test(baseText);
  let displayText = useContext(TextbookNotationContext) && isArabic ? toTextbookNotation(text) : text;
  // At an ordinary space's width, letters that do not join look like one word.
  if (isLetterList) displayText = displayText.replaceAll(' ', '\u2002');
  else if (isArabic && !isNarrow) displayText = insertNoBreakSpaces(displayText);
  const wordVariant = isLetterList ? 'glyph' : 'arabicLarge';
  const largeVariant = baseText.length <= MAX_GLYPH_TEXT_LENGTH ? glyphVariant : wordVariant;
  const arabicVariant = isLarge ? largeVariant : 'arabic';
  const textProps = {
    ...props,
    direction,
    variant: isArabic ? arabicVariant : isLarge ? 'title' : 'latin',
  } as const;

  if (parseMathText(displayText).some(({ type }) => type !== 'text'))
    return <MathText {...textProps} text={displayText} />;
  return <Text {...textProps}>{isArabic ? isolateLatinPhrases(displayText) : displayText}</Text>;
});

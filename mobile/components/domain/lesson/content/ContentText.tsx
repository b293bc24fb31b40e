import {
  detectTextDirection,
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

interface ContentTextProps extends Pick<TextProps, 'color' | 'isCentered' | 'className' | 'testID'> {
  text: string;
  isLarge?: boolean;
}

/** Lesson text in its own direction and reading font, with mathematical notation laid out. */
export const ContentText = memo(function ContentText({ text, isLarge, ...props }: ContentTextProps) {
  const direction = detectTextDirection(text, useDirection());
  const isArabic = direction === 'rtl';
  const displayText = useContext(TextbookNotationContext) && isArabic ? toTextbookNotation(text) : text;
  const largeVariant = stripTashkeel(text).length <= MAX_GLYPH_TEXT_LENGTH ? 'glyph' : 'arabicLarge';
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

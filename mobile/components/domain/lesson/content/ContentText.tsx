import {
  detectTextDirection,
  insertNoBreakSpaces,
  isolateLatinPhrases,
  groupLongNumbers,
  hasMathNotation,
  joinDigitGroups,
  splitQuotations,
  stripTashkeel,
  toTextbookNotation,
} from '@sunbula/core';
import clsx from 'clsx';
import { memo, useContext } from 'react';
import { Text, type TextProps } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { useDirection } from '@/lib/hooks/use-direction';
import { TextbookNotationContext } from './content-context';
import { MathText } from './MathText';
import { VerseFrame } from './VerseFrame';

const MAX_GLYPH_TEXT_LENGTH = 2;
/** Up to 6 separate letters that a pupil compares or counts. */
const LETTER_LIST_PATTERN = /^\p{L}(?: [\p{L}–]){1,5}$/u;
const SIZE_VARIANTS = {
  regular: { rtl: 'arabic', ltr: 'latin' },
  large: { rtl: 'arabicLarge', ltr: 'title' },
  glyph: { rtl: 'glyph', ltr: 'display' },
} as const;

interface ContentTextProps extends Pick<
  TextProps,
  'color' | 'direction' | 'isCentered' | 'className' | 'testID' | 'maxFontSizeMultiplier'
> {
  text: string;
  isLarge?: boolean;
  /** The variant of a single large letter or number. */
  glyphVariant?: 'glyph' | 'glyphLarge';
  /** Replaces the size that `isLarge` derives from the text, for a text that is set in several parts. */
  size?: keyof typeof SIZE_VARIANTS;
  /** Lets a line break at every space, for a container narrower than an equation. */
  isNarrow?: boolean;
}

function ProseText({
  text,
  isLarge,
  glyphVariant = 'glyph',
  isNarrow,
  size,
  direction: fallbackDirection,
  ...props
}: ContentTextProps) {
  const layoutDirection = useDirection();
  const direction = detectTextDirection(text, fallbackDirection ?? layoutDirection);
  const isArabic = direction === 'rtl';
  const baseText = stripTashkeel(text).replaceAll('\u0640', '');
  const isLetterList = LETTER_LIST_PATTERN.test(baseText);
  let displayText = joinDigitGroups(
    useContext(TextbookNotationContext) && isArabic ? groupLongNumbers(toTextbookNotation(text)) : text,
  );
  // At an ordinary space's width, letters that do not join look like one word.
  if (isLetterList) displayText = displayText.replaceAll(' ', '\u2002');
  else if (isArabic && !isNarrow) displayText = insertNoBreakSpaces(displayText);
  const variant = SIZE_VARIANTS[size ?? (isLarge ? 'large' : 'regular')][direction];
  if (hasMathNotation(displayText) && variant !== 'glyph' && variant !== 'display')
    return <MathText {...props} direction={direction} variant={variant} text={displayText} />;

  const wordVariant = isLetterList ? 'glyph' : variant;
  const largeVariant = baseText.length <= MAX_GLYPH_TEXT_LENGTH ? glyphVariant : wordVariant;
  return (
    <Text {...props} direction={direction} variant={isArabic && isLarge ? largeVariant : variant}>
      {isArabic ? isolateLatinPhrases(displayText) : displayText}
    </Text>
  );
}

/** Lesson text in its own direction and reading font, with notation laid out and cited verses framed. */
export const ContentText = memo(function ContentText(props: ContentTextProps) {
  const parts = splitQuotations(props.text);
  if (parts.every((part) => typeof part === 'string')) return <ProseText {...props} />;
  const { text, testID, className, ...textProps } = props;
  return (
    <View testID={testID} className={clsx('gap-1', className)}>
      {parts.map((part, index) =>
        typeof part === 'string' ? (
          <ProseText key={index} {...textProps} text={part} />
        ) : (
          <VerseFrame key={index} quotation={part} />
        ),
      )}
    </View>
  );
});

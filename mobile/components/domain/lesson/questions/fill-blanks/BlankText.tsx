import { detectTextDirection, stripTashkeel, TATWEEL, type FillBlanksQuestion } from '@sunbula/core';
import clsx from 'clsx';
import type { ReactNode } from 'react';
import { DirectionView } from '@/components/layout/DirectionView';
import { View } from '@/components/ui/View';
import { useDirection } from '@/lib/hooks/use-direction';
import { useTranslation } from '@/lib/hooks/use-translation';
import { ContentText } from '../../content/ContentText';
import { getMaxTextLength } from '../item-layout';
import { Slot, type SlotStatus } from '../Slot';
import { listTokens, type Segment, type Token } from './tokens';

/** The longest texts that fit one line of a 360 pt screen in each size. */
const [MAX_GLYPH_TEXT_LENGTH, MAX_LARGE_TEXT_LENGTH] = [8, 18];

function TokenView({ layout, children }: { layout: Token['layout']; children: ReactNode[] }) {
  switch (layout) {
    case 'lineBreak':
      return <View className="w-full" />;
    case 'word':
      return <View className="max-w-full flex-row items-center">{children}</View>;
    case 'number':
      return (
        <DirectionView direction="ltr" className="max-w-full flex-row items-center">
          {children}
        </DirectionView>
      );
    case 'power':
      return (
        <View className="flex-row items-end pb-8">
          {children[0]}
          <View className="mb-8">{children[1]}</View>
        </View>
      );
    case 'fraction':
      return (
        <DirectionView direction="ltr" className="flex-row items-center gap-1">
          {children.at(-3)}
          <View testID="stacked-fraction" className="items-center gap-0.5">
            {children.at(-2)}
            <View className="h-0.5 min-w-6 self-stretch bg-foreground" />
            {children.at(-1)}
          </View>
        </DirectionView>
      );
  }
}

interface BlankTextProps {
  question: FillBlanksQuestion;
  tileIds: (string | null)[];
  getStatus(blankIndex: number): SlotStatus;
  onPress?(blankIndex: number): void;
}

/** The word, sentence or equation with its blanks. */
export function BlankText({ question, tileIds, getStatus, onPress }: BlankTextProps) {
  const { t } = useTranslation();
  const { text, tiles } = question;
  const direction = detectTextDirection([text, ...tiles.map((tile) => tile.text)].join(' '), useDirection());
  const tokens = listTokens(question, tileIds);
  const tileLength = getMaxTextLength(tiles);
  const textLength = stripTashkeel(text).length + (tileLength - 1) * tileIds.length;
  const isOneWord = tokens.length === 1 && tokens[0]?.layout === 'word';
  const sentenceSize = textLength <= MAX_LARGE_TEXT_LENGTH ? 'large' : 'regular';
  const size = isOneWord && textLength <= MAX_GLYPH_TEXT_LENGTH ? 'glyph' : sentenceSize;

  function renderSegment(
    { text: segmentText, blankIndexes }: Segment,
    index: number,
    { layout, segments }: Token,
  ) {
    const content = (
      <ContentText key={index} text={segmentText || '\u00A0'} size={size} direction={direction} isNarrow />
    );
    const blankIndex = blankIndexes.find((other) => getStatus(other) === 'incorrect') ?? blankIndexes.at(-1);
    if (blankIndex === undefined)
      return layout === 'fraction' ? (
        <View key={index} className="min-h-15.5 justify-center">
          {content}
        </View>
      ) : (
        content
      );
    const isWordPart =
      layout !== 'fraction' &&
      layout !== 'power' &&
      segments.some((other, otherIndex) => otherIndex !== index && !/^\p{P}+$/u.test(other.text));
    const name = t('questions.blank', { position: blankIndex + 1 });
    return (
      <Slot
        key={index}
        testID={`blank-${blankIndex}`}
        label={t('questions.slot', {
          name,
          value: segmentText.replaceAll(TATWEEL, '') || t('questions.empty'),
        })}
        status={getStatus(blankIndex)}
        hasMark={getStatus(blankIndex) === 'incorrect' || !isWordPart}
        onPress={onPress && (() => onPress(blankIndex))}
        className={clsx(
          // A placed letter has no side border or padding, and leans to the neighbour that it joins.
          isWordPart && segmentText
            ? ['mt-1 min-w-6 border-b-4', segmentText.startsWith(TATWEEL) ? '!items-start' : '!items-end']
            : 'min-h-touch rounded-md border-2',
          isWordPart
            ? !segmentText && 'mx-0.5 w-touch shrink'
            : ['px-2', tileLength > 3 ? 'min-w-22' : 'min-w-touch'],
        )}
      >
        {content}
      </Slot>
    );
  }

  return (
    <DirectionView
      testID="blank-text"
      direction={direction}
      className="shrink grow flex-row flex-wrap items-center justify-center gap-x-1.5 gap-y-1"
    >
      {tokens.map((token, tokenIndex) => (
        <TokenView key={tokenIndex} layout={token.layout}>
          {token.segments.map((segment, index) => renderSegment(segment, index, token))}
        </TokenView>
      ))}
    </DirectionView>
  );
}

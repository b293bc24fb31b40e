import { addJoiningStrokes, type TapTargetsQuestion } from '@sunbula/core';
import clsx from 'clsx';
import { DirectionView } from '@/components/layout/DirectionView';
import { ContentText } from '../../content/ContentText';
import type { RegionStatus } from '../../content/picture/RegionTargets';
import { useItemsDirection } from '../item-layout';
import { Slot } from '../Slot';

const MAX_GLYPH_LETTER_COUNT = 6;

export interface TargetsProps {
  question: TapTargetsQuestion;
  statuses: Partial<Record<string, RegionStatus>>;
  /** Without it the targets are only marked. */
  onPress?(targetId: string): void;
}

/** The words of a text, or the letters of one word in the forms that they have in it. */
export function TextTargets({ question: { layout, targets }, statuses, onPress }: TargetsProps) {
  const direction = useItemsDirection(targets);
  const texts = targets.map(({ text = '' }) => text);
  const isWord = layout === 'letters';
  const displayTexts = isWord ? addJoiningStrokes(texts) : texts;
  const isNumber = isWord && !/\p{L}/u.test(texts.join(''));
  const letterSize = targets.length <= MAX_GLYPH_LETTER_COUNT ? 'glyph' : 'large';
  return (
    <DirectionView
      direction={isNumber ? 'ltr' : direction}
      className={clsx('flex-row justify-center', isWord ? 'gap-0.5' : 'flex-wrap gap-x-1.5 gap-y-2')}
    >
      {targets.map(({ id, text = '' }, index) => (
        <Slot
          key={id}
          testID={`option-${id}`}
          label={text}
          status={statuses[id] ?? 'idle'}
          onPress={onPress && (() => onPress(id))}
          className={clsx(
            'min-h-touch rounded-md border-2 border-b-4',
            isWord ? 'max-w-22 shrink grow py-2' : 'min-w-touch max-w-full px-2',
          )}
        >
          <ContentText
            text={displayTexts[index] ?? text}
            size={isWord ? letterSize : 'regular'}
            direction={direction}
            isCentered
            isNarrow
          />
        </Slot>
      ))}
    </DirectionView>
  );
}

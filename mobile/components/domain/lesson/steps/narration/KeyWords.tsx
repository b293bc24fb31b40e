import type { KeyWord } from '@sunbula/core';
import { useMemo } from 'react';
import { DirectionView } from '@/components/layout/DirectionView';
import type { Playback } from '@/lib/audio/playback';
import { getMaxTextLength, useItemsDirection, usePictureScale } from '../../questions/item-layout';
import { ItemCard } from '../../questions/ItemCard';
import { usePassedCueCount } from './use-passed-cue-count';

const MAX_THIRD_WIDTH_TEXT_LENGTH = 6;

/** The words that an explanation teaches, with their pictures. The one last spoken is highlighted. */
export function KeyWords({ keyWords, playback }: { keyWords: KeyWord[]; playback: Playback }) {
  const items = useMemo(() => keyWords.map((word, index) => ({ ...word, id: String(index) })), [keyWords]);
  const cuesMs = keyWords.flatMap(({ startMs }) => startMs ?? []).sort((first, second) => first - second);
  const spokenCueMs = cuesMs[usePassedCueCount(playback, cuesMs) - 1];
  const hasThreeColumns = items.length !== 4 && getMaxTextLength(items) <= MAX_THIRD_WIDTH_TEXT_LENGTH;
  const pictureScale = usePictureScale();
  return (
    <DirectionView
      testID="key-words"
      direction={useItemsDirection(items)}
      className="flex-row flex-wrap justify-center gap-2"
    >
      {items.map((item, index) => (
        <ItemCard
          key={item.id}
          item={item}
          position={index + 1}
          layout="narrow"
          status={spokenCueMs !== undefined && item.startMs === spokenCueMs ? 'selected' : 'idle'}
          pictureScale={pictureScale}
          className={hasThreeColumns ? 'grow basis-[30%]' : 'grow basis-[45%]'}
        />
      ))}
    </DirectionView>
  );
}

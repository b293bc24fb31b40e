import { BLANK, createSeededRandom, shuffleTiles } from '@sunbula/core';
import IconBackspace from '@tabler/icons-react-native/IconBackspace';
import { memo, useMemo } from 'react';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { usePlayback } from '@/lib/audio/hooks';
import { playHaptic } from '@/lib/haptics';
import { useTranslation } from '@/lib/hooks/use-translation';
import { SpeakerButton } from '../../content/SpeakerButton';
import { CardTray } from '../CardTray';
import { ItemCard } from '../ItemCard';
import type { QuestionInputProps, QuestionView } from '../question-view';
import type { SlotStatus } from '../Slot';
import { StatusAnnouncement } from '../StatusAnnouncement';
import { useSelection } from '../use-selection';
import { BlankText } from './BlankText';

const ADJACENT_BLANK_PATTERN = /☐[☐\p{L}\p{N}]|[\p{L}\p{M}\p{N}]☐/u;

function DictationButton({ audio }: { audio: string }) {
  const { t } = useTranslation();
  return (
    <SpeakerButton
      testID="dictation-audio"
      playback={usePlayback(audio)}
      variant="gold"
      label={t('questions.dictation')}
    />
  );
}

/** A tapped tile goes to the active blank. A tapped blank returns its tile and becomes the active one. */
function FillBlanksInput({
  question,
  seed,
  draft: { tileIds },
  lastAnswer,
  incorrectItemIds,
  isReadOnly,
  onChange,
}: QuestionInputProps<'fillBlanks'>) {
  const { t } = useTranslation();
  const tiles = useMemo(() => shuffleTiles(question, createSeededRandom(seed)), [question, seed]);
  const [selectedIndex, setSelectedIndex] = useSelection<number>(lastAnswer);
  const activeIndex = selectedIndex ?? tileIds.indexOf(null);
  // A placed letter is too narrow to be the only way to take it back.
  const hasLetterBlanks = tileIds.length > 1 && ADJACENT_BLANK_PATTERN.test(question.text);
  const filledIndexes = [...tileIds.keys()].filter((index) => tileIds[index] !== null);

  function getStatus(blankIndex: number): SlotStatus {
    const tileId = tileIds[blankIndex];
    if (!tileId) return blankIndex === activeIndex && !isReadOnly ? 'selected' : 'empty';
    if (lastAnswer?.tileIds[blankIndex] !== tileId) return 'linked';
    return incorrectItemIds.includes(tileId) ? 'incorrect' : 'correct';
  }

  function setTile(blankIndex: number | undefined, tileId: string | null) {
    if (isReadOnly || blankIndex === undefined) return;
    playHaptic('selection');
    setSelectedIndex(tileId ? undefined : blankIndex);
    onChange({ tileIds: tileIds.map((id, index) => (index === blankIndex ? tileId : id)) });
  }

  /** With no empty blank, the tile replaces the first incorrect one, or else the last one. */
  function placeTile(tileId: string) {
    const replacedIndex =
      filledIndexes.find((index) => getStatus(index) === 'incorrect') ?? filledIndexes.at(-1);
    setTile(activeIndex === -1 ? replacedIndex : activeIndex, tileId);
  }

  const filledText = question.text
    .split(BLANK)
    .map((part, index) => part + (tiles.find(({ id }) => id === tileIds[index])?.text ?? ' '))
    .join('');
  return (
    <>
      <Card className="flex-row items-center gap-2 p-3">
        {question.dictationAudio ? <DictationButton audio={question.dictationAudio} /> : null}
        <BlankText
          question={question}
          tileIds={tileIds}
          getStatus={getStatus}
          onPress={(blankIndex) => setTile(blankIndex, null)}
        />
      </Card>
      <CardTray
        items={tiles}
        usedItemIds={tileIds}
        renderCard={(props) => <ItemCard {...props} onPress={placeTile} />}
      >
        {hasLetterBlanks && (
          <IconButton
            testID="key-backspace"
            icon={IconBackspace}
            isDirectional
            label={t('player.keys.backspace')}
            disabled={isReadOnly || filledIndexes.length === 0}
            onPress={() => setTile(filledIndexes.at(-1), null)}
            className="self-center"
          />
        )}
      </CardTray>
      <StatusAnnouncement message={filledIndexes.length > 0 && !isReadOnly ? filledText : ''} />
    </>
  );
}

export const fillBlanksView: QuestionView<'fillBlanks'> = {
  Input: memo(FillBlanksInput),
  Answer: ({ question, answer: { tileIds }, incorrectItemIds }) => (
    <BlankText
      question={question}
      tileIds={tileIds}
      getStatus={(index) => (incorrectItemIds.includes(tileIds[index] ?? '') ? 'incorrect' : 'linked')}
    />
  ),
  hasCheckButton: true,
  createDraft: ({ correctTileIds }) => ({ tileIds: correctTileIds.map(() => null) }),
  getGesture: () => 'fill',
  getOpeningClip: ({ dictationAudio }) => dictationAudio,
};

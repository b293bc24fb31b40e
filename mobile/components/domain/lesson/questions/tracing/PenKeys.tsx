import { listModelStrokes, type GlyphModel, type Stroke } from '@sunbula/core';
import IconArrowDown from '@tabler/icons-react-native/IconArrowDown';
import IconArrowLeft from '@tabler/icons-react-native/IconArrowLeft';
import IconArrowRight from '@tabler/icons-react-native/IconArrowRight';
import IconArrowUp from '@tabler/icons-react-native/IconArrowUp';
import IconPointFilled from '@tabler/icons-react-native/IconPointFilled';
import { useMemo, useState } from 'react';
import { DirectionView } from '@/components/layout/DirectionView';
import { InterfaceView } from '@/components/layout/InterfaceView';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useTranslation } from '@/lib/hooks/use-translation';
import { Key } from '../Keypad';
import { appendStrayMove, listPenMoves, sliceStrokes, type PenDirection } from './pen-moves';

const KEYS = [
  ['left', IconArrowLeft],
  ['up', IconArrowUp],
  ['dot', IconPointFilled],
  ['down', IconArrowDown],
  ['right', IconArrowRight],
] as const;

interface PenKeysProps {
  model: GlyphModel;
  isGuided: boolean;
  /** Whether the next key starts the glyph from its beginning. */
  isBoardClear: boolean;
  onWrite(strokes: Stroke[]): void;
  onMistake(strokes: Stroke[]): void;
}

/** Writing for a pupil who cannot draw on the screen: each key moves the pen through one part of the glyph. */
export function PenKeys({ model, isGuided, isBoardClear, onWrite, onMistake }: PenKeysProps) {
  const { t } = useTranslation();
  const moves = useMemo(() => listPenMoves(model), [model]);
  const [moveCount, setMoveCount] = useState(0);

  function movePen(direction: PenDirection) {
    const moveIndex = isBoardClear ? 0 : moveCount;
    const move = moves[moveIndex];
    const modelStrokes = listModelStrokes(model);
    const writtenCount = moves[moveIndex - 1]?.pointCount ?? 0;
    const start = modelStrokes.flat()[writtenCount];
    if (!move || !start) return;
    if (move.direction !== direction)
      return onMistake(appendStrayMove(sliceStrokes(modelStrokes, writtenCount), start, direction));
    setMoveCount(moveIndex + 1);
    onWrite(sliceStrokes(modelStrokes, move.pointCount));
  }

  return (
    <InterfaceView className="gap-1">
      {isGuided && (
        <Text testID="pen-moves" color="muted" isCentered>
          {moves
            .map(({ direction }) => t(`questions.tracing.moves.${direction}`))
            .join(t('common.listSeparator'))}
        </Text>
      )}
      <DirectionView direction="ltr" className="flex-row gap-1">
        {KEYS.map(([direction, icon]) => (
          <Key
            key={direction}
            testID={`key-${direction}`}
            aria-label={t(`questions.tracing.moves.${direction}`)}
            onPress={() => movePen(direction)}
          >
            <Icon icon={icon} />
          </Key>
        ))}
      </DirectionView>
    </InterfaceView>
  );
}

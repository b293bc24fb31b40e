import clsx from 'clsx';
import { Touchable } from '@/components/ui/Touchable';
import { View } from '@/components/ui/View';
import { useDrawingScale } from '@/lib/hooks/use-drawing-scale';
import { useTranslation } from '@/lib/hooks/use-translation';
import type { Verdict } from '@/lib/lesson/feedback';
import { VerdictBadge } from '../lesson/feedback/VerdictMark';
import { appendVerdict } from '../lesson/feedback/append-verdict';
import { CARD_STATUS_CLASSES } from '../lesson/questions/ItemCard';
import { Balloon } from './Balloon';
import { GameGlyph } from './GameGlyph';

interface GameChoiceProps {
  index: number;
  choiceCount: number;
  text: string;
  verdict: Verdict | undefined;
  /** A letter to catch drifts on a balloon, inside a touch target that stays still. */
  isFloating: boolean;
  onPress(): void;
}

export function GameChoice({ index, choiceCount, text, verdict, isFloating, onPress }: GameChoiceProps) {
  const { t } = useTranslation();
  const scale = useDrawingScale();
  const content = (
    <>
      <GameGlyph
        text={text}
        size={isFloating || choiceCount > 3 ? 44 : 50}
        color={verdict && !isFloating ? 'foreground' : 'ink'}
      />
      {verdict && <VerdictBadge verdict={verdict} />}
    </>
  );

  return (
    <Touchable
      testID={`option-${index}`}
      aria-label={appendVerdict(text, verdict, t)}
      onPress={onPress}
      className="flex-1"
      style={{ maxWidth: 144 * scale }}
    >
      {isFloating ? (
        <Balloon index={index} isCaught={verdict === 'correct'}>
          {content}
        </Balloon>
      ) : (
        <View
          className={clsx(
            'rounded-lg border-2 border-b-8',
            verdict ? CARD_STATUS_CLASSES[verdict] : 'border-stone-border bg-stone',
          )}
        >
          {content}
        </View>
      )}
    </Touchable>
  );
}

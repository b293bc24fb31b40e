import clsx from 'clsx';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { View } from '@/components/ui/View';
import { useTranslation } from '@/lib/hooks/use-translation';
import type { Verdict } from '@/lib/lesson/feedback';
import { VerdictBadge } from '../lesson/feedback/VerdictMark';
import { CARD_STATUS_CLASSES } from '../lesson/questions/ItemCard';
import { Balloon } from './Balloon';

interface GameChoiceProps {
  index: number;
  text: string;
  verdict: Verdict | undefined;
  /** A letter to catch drifts on a balloon, inside a touch target that stays still. */
  isFloating: boolean;
  onPress(): void;
}

export function GameChoice({ index, text, verdict, isFloating, onPress }: GameChoiceProps) {
  const { t } = useTranslation();
  const content = (
    <>
      <Text variant="glyph" color={verdict && !isFloating ? 'foreground' : 'ink'} direction="rtl" isCentered>
        {text}
      </Text>
      {verdict && <VerdictBadge verdict={verdict} />}
    </>
  );

  return (
    <Touchable
      testID={`option-${index}`}
      aria-label={verdict ? t(`player.itemStatus.${verdict}`, { label: text }) : text}
      onPress={onPress}
      className="max-w-36 flex-1"
    >
      {isFloating ? (
        <Balloon index={index} isCaught={verdict === 'correct'}>
          {content}
        </Balloon>
      ) : (
        <View
          className={clsx(
            'min-h-24 justify-center rounded-lg border-2 border-b-8',
            verdict ? CARD_STATUS_CLASSES[verdict] : 'border-stone-border bg-stone',
          )}
        >
          {content}
        </View>
      )}
    </Touchable>
  );
}

import clsx from 'clsx';
import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { CARD_STATUS_CLASSES, VerdictBadge } from '../lesson/questions/ItemCard';
import type { Verdict } from '../lesson/questions/question-view';

const FLOAT_DISTANCE = 36;

interface GameChoiceProps {
  index: number;
  text: string;
  verdict: Verdict | undefined;
  /** A letter to catch drifts like a balloon, inside a touch target that stays still. */
  isFloating: boolean;
  onPress(): void;
}

export function GameChoice({ index, text, verdict, isFloating, onPress }: GameChoiceProps) {
  const offset = useSharedValue(0);
  useEffect(() => {
    if (isFloating)
      offset.set(withRepeat(withTiming(FLOAT_DISTANCE, { duration: 1300 + index * 350 }), -1, true));
  }, [isFloating, index, offset]);
  const style = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  return (
    <Touchable
      testID={`option-${index}`}
      onPress={onPress}
      className={clsx('max-w-36 flex-1', isFloating && 'pb-9')}
    >
      <Animated.View style={style}>
        <View
          className={clsx(
            'min-h-26 justify-center border-2 border-b-4',
            isFloating ? 'rounded-full' : 'rounded-lg',
            CARD_STATUS_CLASSES[verdict ?? (isFloating ? 'selected' : 'idle')],
          )}
        >
          <Text variant="glyph" direction="rtl" isCentered>
            {text}
          </Text>
          {verdict && <VerdictBadge verdict={verdict} />}
        </View>
        {isFloating && <View className="h-12 w-0.5 self-center bg-gold-border" />}
      </Animated.View>
    </Touchable>
  );
}

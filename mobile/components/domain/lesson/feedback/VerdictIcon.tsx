import IconCircleCheck from '@tabler/icons-react-native/IconCircleCheck';
import IconCircleX from '@tabler/icons-react-native/IconCircleX';
import { memo } from 'react';
import { Platform, View } from 'react-native';
import Animated, { BounceIn } from 'react-native-reanimated';
import { Icon } from '@/components/ui/Icon';
import type { Verdict } from '../questions/question-view';

const ICONS = {
  correct: <Icon icon={IconCircleCheck} color="success-text" size={34} />,
  incorrect: <Icon icon={IconCircleX} color="danger-text" size={34} />,
};

/** Each platform animates the entrance off the JavaScript thread, and neither under reduced motion. */
export const VerdictIcon = memo(function VerdictIcon({
  verdict,
  isVisible,
}: {
  verdict: Verdict;
  isVisible: boolean;
}) {
  if (Platform.OS === 'web')
    return <View className={isVisible ? 'web:motion-safe:animate-pop' : 'hidden'}>{ICONS[verdict]}</View>;
  return isVisible && <Animated.View entering={BounceIn}>{ICONS[verdict]}</Animated.View>;
});

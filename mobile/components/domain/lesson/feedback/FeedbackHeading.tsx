import IconCircleCheck from '@tabler/icons-react-native/IconCircleCheck';
import IconCircleX from '@tabler/icons-react-native/IconCircleX';
import type { PropsWithChildren } from 'react';
import { Platform, View } from 'react-native';
import Animated, { BounceIn } from 'react-native-reanimated';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

export function FeedbackHeading({
  isCorrect,
  title,
  children,
}: PropsWithChildren<{ isCorrect: boolean; title: string }>) {
  const color = isCorrect ? 'success-text' : 'danger-text';
  const icon = <Icon icon={isCorrect ? IconCircleCheck : IconCircleX} color={color} size={34} />;
  return (
    <View className="flex-row flex-wrap items-center gap-2">
      {/* Each platform animates off the JavaScript thread, and neither does under reduced motion. */}
      {Platform.OS === 'web' ? (
        <View className="web:motion-safe:animate-pop">{icon}</View>
      ) : (
        <Animated.View entering={BounceIn}>{icon}</Animated.View>
      )}
      <Text variant="heading" color={color} className="grow basis-[5rem]">
        {title}
      </Text>
      {children}
    </View>
  );
}

import type { Lesson } from '@sunbula/core';
import IconPlayerPlayFilled from '@tabler/icons-react-native/IconPlayerPlayFilled';
import IconRefresh from '@tabler/icons-react-native/IconRefresh';
import IconWifiOff from '@tabler/icons-react-native/IconWifiOff';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Illustration } from '@/components/ui/Illustration';
import { Text } from '@/components/ui/Text';
import { TitleText } from '@/components/ui/TitleText';
import { View } from '@/components/ui/View';
import { useTranslation } from '@/lib/hooks/use-translation';

interface OmittedLessonsProps {
  lessons: Lesson[];
  /** Undefined if no lesson is left to play. */
  onStart: (() => void) | undefined;
  onRetry(): unknown;
}

/** Names the lessons that a review or test leaves out while offline. */
export function OmittedLessons({ lessons, onStart, onRetry }: OmittedLessonsProps) {
  const { t } = useTranslation();
  return (
    <>
      <View className="items-center gap-2 py-2">
        <Illustration name="antenna" size={88} />
        <Text variant="heading" isCentered>
          {t(onStart ? 'activity.storedLessonsOnly' : 'common.needsInternet')}
        </Text>
      </View>
      {onStart && (
        <Button
          testID="activity-start"
          icon={IconPlayerPlayFilled}
          label={t('activity.start')}
          onPress={onStart}
        />
      )}
      <Button
        variant={onStart ? 'outline' : 'primary'}
        icon={IconRefresh}
        label={t('common.retry')}
        onPress={() => onRetry()}
      />
      <Card testID="omitted-lessons" className="gap-1">
        <Text role="heading" variant="label">
          {t('activity.omittedLessons')}
        </Text>
        {lessons.map(({ id, title }) => (
          <View key={id} className="flex-row items-center gap-2">
            <Icon icon={IconWifiOff} color="muted" size={20} />
            <View className="flex-1">
              <TitleText variant="body" text={title} />
            </View>
          </View>
        ))}
      </Card>
    </>
  );
}

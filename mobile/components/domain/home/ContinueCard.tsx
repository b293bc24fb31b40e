import { computeLessonMastery, type Activity, type ProgressSnapshot } from '@sunbula/core';
import IconArrowRight from '@tabler/icons-react-native/IconArrowRight';
import { ActivityPicture } from '@/components/domain/activity/ActivityPicture';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { TitleText } from '@/components/ui/TitleText';
import { Touchable } from '@/components/ui/Touchable';
import { View } from '@/components/ui/View';
import { useTranslation } from '@/lib/hooks/use-translation';
import { useWidthClass } from '@/lib/hooks/use-width-class';
import { getActivityTitle } from '@/lib/lesson/activity-labels';
import { useContinuedActivity } from '@/lib/queries/lessons';

interface ContinueCardProps {
  grade: number;
  progress: ProgressSnapshot;
  onPress(activity: Activity): void;
}

export function ContinueCard({ grade, progress, onPress }: ContinueCardProps) {
  const { t } = useTranslation();
  const isNarrow = useWidthClass() === 'narrow';
  const continued = useContinuedActivity(progress, grade);
  if (!continued) return null;
  const { activity, lesson } = continued;
  const title = <TitleText variant="heading" text={getActivityTitle(activity, lesson, t)} />;
  return (
    <Touchable testID="continue-card" onPress={() => onPress(activity)} className="rounded-xl bg-card p-4">
      <View className="flex-row items-center gap-3">
        <ActivityPicture
          activity={activity}
          lesson={lesson}
          value={'lessonId' in activity ? computeLessonMastery(lesson, progress) : 0}
        />
        <View className="flex-1">
          <Text color="muted">{t('home.continue')}</Text>
          {!isNarrow && title}
        </View>
        {!isNarrow && (
          <View className="h-touch w-touch items-center justify-center rounded-full bg-primary">
            <Icon icon={IconArrowRight} color="white" isDirectional />
          </View>
        )}
      </View>
      {isNarrow && title}
    </Touchable>
  );
}

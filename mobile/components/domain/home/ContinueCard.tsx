import { computeLessonMastery, type ProgressSnapshot } from '@sunbula/core';
import IconArrowRight from '@tabler/icons-react-native/IconArrowRight';
import { LessonRing } from '@/components/domain/subject/LessonRing';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { TitleText } from '@/components/ui/TitleText';
import { Touchable } from '@/components/ui/Touchable';
import { View } from '@/components/ui/View';
import { useTranslation } from '@/lib/hooks/use-translation';
import { useWidthClass } from '@/lib/hooks/use-width-class';
import { useContinueLesson } from '@/lib/queries/lessons';

interface ContinueCardProps {
  grade: number;
  progress: ProgressSnapshot;
  onPress(lessonId: string): void;
}

export function ContinueCard({ grade, progress, onPress }: ContinueCardProps) {
  const { t } = useTranslation();
  const isNarrow = useWidthClass() === 'narrow';
  const lesson = useContinueLesson(progress, grade);
  if (!lesson) return null;
  const title = <TitleText variant="heading" text={lesson.title} />;
  return (
    <Touchable testID="continue-card" onPress={() => onPress(lesson.id)} className="rounded-xl bg-card p-4">
      <View className="flex-row items-center gap-3">
        <LessonRing lesson={lesson} mastery={computeLessonMastery(lesson, progress)} />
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

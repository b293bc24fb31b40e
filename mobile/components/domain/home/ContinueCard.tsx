import { computeLessonMastery, type ProgressSnapshot } from '@sunbula/core';
import IconArrowRight from '@tabler/icons-react-native/IconArrowRight';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LessonRing } from '@/components/domain/subject/LessonRing';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { TitleText } from '@/components/ui/TitleText';
import { Touchable } from '@/components/ui/Touchable';
import { useLesson } from '@/lib/queries/lessons';
import { useWidthClass } from '@/lib/hooks/use-width-class';

interface ContinueCardProps {
  lessonId: string;
  progress: ProgressSnapshot;
  onPress(): void;
}

export function ContinueCard({ lessonId, progress, onPress }: ContinueCardProps) {
  const { t } = useTranslation();
  const isNarrow = useWidthClass() === 'narrow';
  const lesson = useLesson(lessonId).data;
  if (!lesson) return null;
  return (
    <Touchable
      testID="continue-card"
      onPress={onPress}
      className="flex-row items-center gap-3 rounded-xl bg-card p-4"
    >
      <LessonRing lesson={lesson} mastery={computeLessonMastery(lesson, progress)} />
      <View className="flex-1">
        <Text color="muted">{t('home.continue')}</Text>
        <TitleText variant="heading" text={lesson.title} />
      </View>
      {!isNarrow && (
        <View className="h-touch w-touch items-center justify-center rounded-full bg-primary">
          <Icon icon={IconArrowRight} color="white" isDirectional />
        </View>
      )}
    </Touchable>
  );
}

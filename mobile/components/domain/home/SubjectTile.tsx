import type { Subject } from '@sunbula/core';
import { Gradient } from '@/components/ui/Gradient';
import { IllustrationBadge } from '@/components/ui/Illustration';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { View } from '@/components/ui/View';
import { getSubjectIllustration } from '@/lib/constants/subjects';
import { useDrawingScale } from '@/lib/hooks/use-drawing-scale';
import { useSubjectName } from '@/lib/hooks/use-subject-name';
import { useTranslation } from '@/lib/hooks/use-translation';
import { createGradient } from '@/lib/theme';

interface SubjectTileProps {
  subject: Subject;
  passedCount: number;
  lessonCount: number;
  onPress(): void;
}

export function SubjectTile({ subject, passedCount, lessonCount, onPress }: SubjectTileProps) {
  const { t } = useTranslation();
  const scale = useDrawingScale();
  return (
    <Touchable
      testID={`subject-${subject.id}`}
      onPress={onPress}
      className="grow gap-2 overflow-hidden rounded-xl"
      style={{ backgroundColor: subject.colour, minHeight: 160 * scale, padding: 16 * scale }}
    >
      <Gradient colors={createGradient(subject.colour)} />
      <IllustrationBadge name={getSubjectIllustration(subject.id)} size={68 * scale} />
      <View className="grow justify-between">
        <Text variant={scale > 1 ? 'heading' : 'label'} color="white">
          {useSubjectName(subject)}
        </Text>
        {lessonCount > 0 && (
          <View testID="tile-progress" className="flex-row flex-wrap items-center gap-x-2">
            <View className="h-2.5 grow basis-6 overflow-hidden rounded-full bg-header-control">
              {passedCount > 0 && (
                <View
                  className="h-2.5 min-w-2.5 rounded-full bg-highlight"
                  style={{ width: `${(100 * passedCount) / lessonCount}%` }}
                />
              )}
            </View>
            <Text color="white">{t('common.countOfTotal', { value: passedCount, total: lessonCount })}</Text>
          </View>
        )}
      </View>
    </Touchable>
  );
}

import { MASTERED_THRESHOLD, type ChildLesson } from '@sunbula/core';
import { memo } from 'react';
import { Illustration } from '@/components/ui/Illustration';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { useTranslation } from '@/lib/hooks/use-translation';
import { useIsLessonAvailableOffline } from '@/lib/offline/hooks';
import { useSyncStatus } from '@/lib/sync/hooks';
import { ActivityRow, type BadgeName } from '../activity/ActivityRow';
import { LessonDownloadButton } from '../downloads/LessonDownloadButton';
import { LessonRing } from './LessonRing';
import { PrintedPage } from './PrintedPage';

function getLessonStatus(
  { isRecommended, isLocked, isPassed, mastery }: ChildLesson,
  isAvailableOffline: boolean,
) {
  if (isRecommended) return 'recommended';
  if (isLocked) return 'locked';
  if (isPassed) return mastery >= MASTERED_THRESHOLD ? 'mastered' : 'passed';
  if (mastery > 0) return 'started';
  return isAvailableOffline ? 'offline' : 'new';
}

function getLessonBadge(
  { isLocked, isPassed, isRecommended }: ChildLesson,
  needsInternet: boolean,
): BadgeName {
  if (isLocked) return 'locked';
  if (needsInternet) return 'offline';
  return isPassed && !isRecommended ? 'passed' : 'open';
}

function getRowClassName({ isLocked, isPassed, isRecommended }: ChildLesson, needsInternet: boolean) {
  if (isRecommended) return 'border-b-4 border-gold-border bg-gold-background';
  if (isLocked) return 'border-inset bg-inset';
  return isPassed || needsInternet ? 'border-card bg-card' : 'border-b-4 border-accent bg-card';
}

interface LessonRowProps extends ChildLesson {
  isClassPosition: boolean;
  onSelect(lesson: ChildLesson): void;
}

/** Takes the lesson's fields as props, so that a change of progress renders only the rows that it affects. */
export const LessonRow = memo(function LessonRow({ isClassPosition, onSelect, ...lesson }: LessonRowProps) {
  const { t } = useTranslation();
  const isAvailableOffline = useIsLessonAvailableOffline(lesson.id);
  const needsInternet = !useSyncStatus().isOnline && !isAvailableOffline && !lesson.isLocked;
  return (
    <ActivityRow
      testID={`lesson-${lesson.id}`}
      title={lesson.title}
      picture={<LessonRing lesson={lesson} mastery={lesson.mastery} />}
      badge={getLessonBadge(lesson, needsInternet)}
      className={getRowClassName(lesson, needsInternet)}
      trailing={<LessonDownloadButton lesson={lesson} />}
      onPress={() => onSelect(lesson)}
    >
      {!lesson.isLocked && (
        <Text variant="label" color="accent-text">
          {t('common.percent', { value: Math.round(lesson.mastery * 100) })}
        </Text>
      )}
      <Text color="muted" className="shrink">
        {needsInternet
          ? t('common.needsInternet')
          : t(`home.lessonStatus.${getLessonStatus(lesson, isAvailableOffline)}`)}
      </Text>
      <PrintedPage page={lesson.printedPage} />
      {isClassPosition && (
        <View testID="class-position-mark" className="max-w-full flex-row items-center gap-1">
          <Illustration name="school" size={24} />
          <Text variant="label" color="accent-text" className="shrink">
            {t('classPosition.here')}
          </Text>
        </View>
      )}
    </ActivityRow>
  );
});

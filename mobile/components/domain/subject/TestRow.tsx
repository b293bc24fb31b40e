import { useNavigation } from '@react-navigation/native';
import { isAttemptAt, type CompletedAttempt, type Lesson } from '@sunbula/core';
import { Text } from '@/components/ui/Text';
import { usePlayClips } from '@/lib/audio/hooks';
import { getPhraseClip } from '@/lib/audio/phrases';
import { useTranslation } from '@/lib/hooks/use-translation';
import { getActivityName } from '@/lib/lesson/activity-labels';
import type { FamilyNavigation } from '@/lib/navigation/routes';
import type { TestItem } from '@/lib/subject/list-items';
import { ActivityPicture } from '../activity/ActivityPicture';
import { ActivityRow } from '../activity/ActivityRow';

interface TestRowProps {
  subjectId: string;
  item: TestItem;
  lessons: Lesson[];
  completedAttempts: CompletedAttempt[];
}

export function TestRow({
  subjectId,
  item: { key, semester, unit, isLocked },
  lessons,
  completedAttempts,
}: TestRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation<FamilyNavigation>();
  const playClips = usePlayClips();
  const activity = { type: 'test', subjectId, semester, unit } as const;
  const score = completedAttempts.find((attempt) => isAttemptAt(attempt, activity, lessons))?.score;
  const status =
    score === undefined ? t('subject.testScope') : t('subject.testScore', { value: Math.round(score * 100) });
  return (
    <ActivityRow
      testID={key}
      title={t(`activity.${getActivityName(activity)}`)}
      picture={<ActivityPicture activity={activity} value={score} />}
      badge={isLocked ? 'locked' : 'open'}
      className={isLocked ? 'border-inset bg-inset' : 'border-dashed border-accent bg-card'}
      onPress={() =>
        isLocked ? playClips(getPhraseClip('locked')) : navigation.navigate('Lesson', activity)
      }
    >
      <Text color="muted" className="shrink">
        {isLocked ? t('home.lessonStatus.locked') : status}
      </Text>
    </ActivityRow>
  );
}

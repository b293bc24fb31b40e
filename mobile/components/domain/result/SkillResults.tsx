import { isSkillResultWeak, type SkillResult } from '@sunbula/core';
import { Text } from '@/components/ui/Text';
import { useTranslation } from '@/lib/hooks/use-translation';
import { useLessonSession } from '@/lib/lesson/hooks';
import { ActivityRow } from '../activity/ActivityRow';
import { LessonRing } from '../subject/LessonRing';

interface SkillResultsProps {
  results: SkillResult[];
  onOpenLesson(lessonId: string): void;
}

/** The result of a review or test per skill, weakest first. Each row opens the skill's lesson. */
export function SkillResults({ results, onOpenLesson }: SkillResultsProps) {
  const { t } = useTranslation();
  const { getLesson } = useLessonSession();
  if (results.length === 0) return null;
  return (
    <>
      <Text role="heading" variant="heading">
        {t('result.skills')}
      </Text>
      {results.map((result) => {
        const { skillId, correct, total } = result;
        const lesson = getLesson(result);
        const isWeak = isSkillResultWeak(result);
        return (
          <ActivityRow
            key={skillId}
            testID={`skill-result-${skillId}`}
            title={lesson.skills.find(({ id }) => id === skillId)?.title ?? lesson.title}
            picture={<LessonRing lesson={lesson} mastery={correct / total} />}
            badge={isWeak ? 'open' : 'passed'}
            className={isWeak ? 'border-b-4 border-gold-border bg-gold-background' : 'border-card bg-card'}
            onPress={() => onOpenLesson(lesson.id)}
          >
            <Text variant="label" color={isWeak ? 'gold-text' : 'success-text'}>
              {t('common.countOfTotal', { value: correct, total })}
            </Text>
            {isWeak && (
              <Text color="muted" className="shrink">
                {t('result.reviseLesson')}
              </Text>
            )}
          </ActivityRow>
        );
      })}
    </>
  );
}

import { useNavigation } from '@react-navigation/native';
import { areSkillsPassed, EMPTY_PROGRESS, findNextLessonId, type AttemptSummary } from '@sunbula/core';
import IconArrowRight from '@tabler/icons-react-native/IconArrowRight';
import IconHome from '@tabler/icons-react-native/IconHome';
import IconRotate from '@tabler/icons-react-native/IconRotate';
import { useEffect } from 'react';
import type { FamilyNavigation } from '@/app/navigation/routes';
import { effectsClips } from '@/assets/audio/effects';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { Button } from '@/components/ui/Button';
import { IllustrationBadge } from '@/components/ui/Illustration';
import { Text } from '@/components/ui/Text';
import { usePlayClips } from '@/lib/audio/hooks';
import { getPhraseClip } from '@/lib/audio/phrases';
import { useActiveChild } from '@/lib/hooks/use-active-child';
import { useTranslation } from '@/lib/hooks/use-translation';
import { useLessonSession } from '@/lib/lesson/hooks';
import { useLessons } from '@/lib/queries/lessons';
import { useProgress } from '@/lib/sync/hooks';
import { MissedQuestion } from './MissedQuestion';
import { ScoreCard } from './ScoreCard';
import { SkillOutcomes } from './SkillOutcomes';

export function ResultSummary({ summary }: { summary: AttemptSummary }) {
  const { t } = useTranslation();
  const navigation = useNavigation<FamilyNavigation>();
  const playClips = usePlayClips();
  const child = useActiveChild();
  const { lesson } = useLessonSession();
  const progress = useProgress(child.id) ?? EMPTY_PROGRESS;
  const lessons = useLessons(lesson.subjectId, child.grade).data;
  const nextLessonId = findNextLessonId(lesson, lessons ?? [], progress);
  const isPassed = areSkillsPassed(
    lesson.skills.map(({ id }) => id),
    progress.mastery,
  );
  const passedOutcome = lessons && !nextLessonId ? 'subjectComplete' : 'passed';
  const outcome = isPassed ? passedOutcome : 'practise';

  useEffect(() => void playClips(effectsClips.complete, getPhraseClip(outcome)), [playClips, outcome]);

  const header = (
    <ScreenHeader
      title={t(`result.${outcome}`)}
      subtitle={lesson.title}
      onBack={navigation.goBack}
      trailing={<IllustrationBadge name={isPassed ? 'trophy' : 'seedling'} size={68} />}
    />
  );
  return (
    <Screen testID="result-summary" header={header}>
      <ScoreCard summary={summary} isPassed={isPassed} />
      {nextLessonId ? (
        <Button
          testID="next-recommended"
          icon={IconArrowRight}
          isDirectional
          label={t('result.nextRecommended')}
          onPress={() => navigation.replace('Lesson', { lessonId: nextLessonId })}
        />
      ) : (
        <Button
          testID="back-home"
          icon={IconHome}
          label={t('result.backHome')}
          onPress={() => navigation.popTo('Pupil')}
        />
      )}
      <Button
        testID="practise-again"
        variant="gold"
        icon={IconRotate}
        label={t('result.practiseAgain')}
        onPress={() => navigation.replace('Lesson', { lessonId: lesson.id })}
      />
      <SkillOutcomes skills={lesson.skills} mastery={progress.mastery} />
      {summary.missedQuestions.length > 0 && (
        <Text role="heading" variant="heading">
          {t('result.review')}
        </Text>
      )}
      {summary.missedQuestions.map((step) => (
        <MissedQuestion key={step.id} step={step} subjectId={lesson.subjectId} />
      ))}
    </Screen>
  );
}

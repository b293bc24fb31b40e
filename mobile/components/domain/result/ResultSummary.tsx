import { useNavigation } from '@react-navigation/native';
import { concludeActivity, EMPTY_PROGRESS, type Activity, type AttemptResult } from '@sunbula/core';
import IconArrowRight from '@tabler/icons-react-native/IconArrowRight';
import IconHome from '@tabler/icons-react-native/IconHome';
import IconRotate from '@tabler/icons-react-native/IconRotate';
import { useEffect } from 'react';
import type { FamilyNavigation } from '@/lib/navigation/routes';
import { effectsClips } from '@/assets/audio/effects';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { usePlayClips } from '@/lib/audio/hooks';
import { getPhraseClip } from '@/lib/audio/phrases';
import { useActiveChild } from '@/lib/hooks/use-active-child';
import { useDateKey } from '@/lib/hooks/use-date-key';
import { useTranslation } from '@/lib/hooks/use-translation';
import { getActivityTitle } from '@/lib/lesson/activity-labels';
import { useLessonSession, useSessionState } from '@/lib/lesson/hooks';
import { useIsPlayable } from '@/lib/offline/hooks';
import { useLessons } from '@/lib/queries/lessons';
import { useProgress, useProgressRefresh } from '@/lib/sync/hooks';
import { FieldGrowth } from '../field/FieldGrowth';
import { Sunbird } from '../guide/Sunbird';
import { MissedQuestion } from './MissedQuestion';
import { ScoreCard } from './ScoreCard';
import { SkillOutcomes } from './SkillOutcomes';
import { SkillResults } from './SkillResults';

interface ResultSummaryProps {
  activity: Activity;
  result: AttemptResult;
  /** The number of mastered skills when the player opened. */
  previousEarCount: number;
}

export function ResultSummary({ activity, result, previousEarCount }: ResultSummaryProps) {
  const { t } = useTranslation();
  const navigation = useNavigation<FamilyNavigation>();
  const playClips = usePlayClips();
  const child = useActiveChild();
  const { lesson } = useLessonSession();
  const { steps, isResultReplaced } = useSessionState((state) => state);
  // Once the queue is sent, the stored result replaces the device's own.
  useProgressRefresh(child.id);
  const progress = useProgress(child.id) ?? EMPTY_PROGRESS;
  const { outcome, nextLessonId, repeatActivity, skillResults } = concludeActivity(
    { activity, lesson, steps, result },
    {
      lessons: useLessons(lesson.subjectId, child.grade).data ?? [],
      progress,
      today: useDateKey(),
      isPlayable: useIsPlayable(),
    },
  );
  const isPassed = outcome !== 'practise';
  const openLesson = (lessonId: string) => navigation.replace('Lesson', { type: 'lesson', lessonId });
  const homeButtonProps = {
    testID: 'back-home',
    icon: IconHome,
    label: t('result.backHome'),
    onPress: () => navigation.popTo('Pupil'),
  };

  useEffect(() => void playClips(effectsClips.complete, getPhraseClip(outcome)), [playClips, outcome]);

  const header = (
    <ScreenHeader
      title={t(`result.${outcome}`)}
      subtitle={getActivityTitle(activity, lesson, t)}
      onBack={navigation.goBack}
      trailing={
        <View className="rounded-full bg-white p-1.5">
          <Sunbird pose={isPassed ? 'celebrating' : 'encouraging'} size={60} isHopping={isPassed} />
        </View>
      }
    />
  );
  return (
    <Screen testID="result-summary" header={header}>
      {isResultReplaced && <Notice testID="result-replaced" tone="gold" message={t('result.replaced')} />}
      <ScoreCard result={result} isPassed={isPassed} />
      {nextLessonId ? (
        <Button
          testID="next-recommended"
          icon={IconArrowRight}
          isDirectional
          label={t('result.nextRecommended')}
          onPress={() => openLesson(nextLessonId)}
        />
      ) : (
        <Button {...homeButtonProps} />
      )}
      <View className="flex-row gap-2">
        <Button
          testID="practise-again"
          variant="gold"
          icon={IconRotate}
          label={t('result.practiseAgain')}
          onPress={() => navigation.replace('Lesson', repeatActivity)}
          className="flex-1"
        />
        {nextLessonId ? <IconButton {...homeButtonProps} className="self-center" /> : null}
      </View>
      <FieldGrowth
        previousEarCount={previousEarCount}
        earCount={progress.masteredSkillIds.length}
        onPress={() => navigation.navigate('Field')}
      />
      {skillResults ? (
        <SkillResults results={skillResults} onOpenLesson={openLesson} />
      ) : (
        <SkillOutcomes skills={lesson.skills} mastery={progress.mastery} />
      )}
      {result.missedStepIds.length > 0 && (
        <Text role="heading" variant="heading">
          {t('result.review')}
        </Text>
      )}
      {steps
        .filter((step) => step.kind === 'question')
        .filter(({ id }) => result.missedStepIds.includes(id))
        .map((step) => (
          <MissedQuestion key={step.id} step={step} subjectId={lesson.subjectId} />
        ))}
    </Screen>
  );
}

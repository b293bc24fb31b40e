import { useIsFocused } from '@react-navigation/native';
import {
  isPlanComplete,
  listWeekLessonIds,
  planToday,
  type Activity,
  type Lesson,
  type ProgressSnapshot,
  type Subject,
  type TodayItem,
} from '@sunbula/core';
import clsx from 'clsx';
import { useEffect, useRef } from 'react';
import { effectsClips } from '@/assets/audio/effects';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { usePlayClips } from '@/lib/audio/hooks';
import { getPhraseClip, type Phrase } from '@/lib/audio/phrases';
import { playHaptic } from '@/lib/haptics';
import { useActiveChild } from '@/lib/hooks/use-active-child';
import { useIsNonReader } from '@/lib/hooks/use-spoken-guide';
import { useTranslation } from '@/lib/hooks/use-translation';
import { useToday } from '@/lib/today/use-today';
import { GuideButton } from '../guide/GuideButton';
import { Sunbird } from '../guide/Sunbird';
import { Celebration } from '../result/Celebration';
import { TodayList } from './TodayList';
import { TodayTiles } from './TodayTiles';
import { WeekDownloadButton } from './WeekDownloadButton';
import { WeekRow } from './WeekRow';

function choosePhrase(items: readonly TodayItem[]): Phrase {
  if (items.length === 0) return 'chooseSubject';
  if (isPlanComplete({ items })) return 'todayComplete';
  return items.some(({ isDone }) => isDone) ? 'todayNext' : 'todayStart';
}

/** Celebrates when the pupil returns with the plan complete, and not for a plan that opens complete. */
function useCompletionEffects(isComplete: boolean): void {
  const playClips = usePlayClips();
  const isFocused = useIsFocused();
  const wasCompleteRef = useRef(isComplete);
  useEffect(() => {
    if (!isFocused) return;
    if (isComplete && !wasCompleteRef.current) {
      playHaptic('correct');
      void playClips(effectsClips.complete, getPhraseClip('todayComplete'));
    }
    wasCompleteRef.current = isComplete;
  }, [isComplete, isFocused, playClips]);
}

function CompletionBanner({ avatarId }: { avatarId: string }) {
  const { t } = useTranslation();
  return (
    <View
      testID="today-complete"
      role="status"
      className="flex-row flex-wrap items-center justify-center gap-2"
    >
      <Celebration avatarId={avatarId} size={104} />
      <View className="grow basis-[8rem]">
        <Text variant="heading" color="gold-text">
          {t('today.complete')}
        </Text>
        <Text color="gold-text">{t('today.seeYou')}</Text>
      </View>
    </View>
  );
}

interface TodayCardProps {
  subjects: Subject[];
  lessons: Lesson[];
  progress: ProgressSnapshot;
  onOpen(activity: Activity): void;
}

export function TodayCard({ subjects, lessons, progress, onOpen }: TodayCardProps) {
  const { t } = useTranslation();
  const child = useActiveChild();
  const { plan, context } = useToday(child, lessons, progress);
  const isComplete = isPlanComplete(plan);
  useCompletionEffects(isComplete);

  // With nothing playable offline, the card shows what a connection would open.
  const { items } = plan.items.length > 0 ? plan : planToday({ ...context, isPlayable: () => true });
  const Items = useIsNonReader() ? TodayTiles : TodayList;
  return (
    <View
      testID="today-card"
      className={clsx(
        'gap-2 rounded-xl border-2 p-3',
        isComplete ? 'border-gold-border bg-gold-background' : 'border-card bg-card',
      )}
    >
      <View className="flex-row flex-wrap items-center gap-2">
        <GuideButton phrases={[choosePhrase(plan.items)]}>
          <Sunbird pose={isComplete ? 'celebrating' : 'explaining'} size={56} isHopping={isComplete} />
        </GuideButton>
        <Text role="heading" variant="title" className="grow">
          {t('today.title')}
        </Text>
        <WeekDownloadButton lessonIds={listWeekLessonIds(context, { ...plan, items })} />
      </View>
      {isComplete && <CompletionBanner avatarId={child.avatarId} />}
      {items.length > 0 ? (
        <Items items={items} subjects={subjects} context={context} onOpen={onOpen} />
      ) : (
        <Text color="muted">{t('today.empty')}</Text>
      )}
      <WeekRow childId={child.id} today={plan.date} activeDates={progress.activeDates} />
    </View>
  );
}

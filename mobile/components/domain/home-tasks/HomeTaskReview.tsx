import type { HomeTaskEntry } from '@sunbula/core';
import IconCheck from '@tabler/icons-react-native/IconCheck';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { TitleText } from '@/components/ui/TitleText';
import { View } from '@/components/ui/View';
import { useTranslation } from '@/lib/hooks/use-translation';
import { useHomeTasks, useRecorder } from '@/lib/sync/hooks';
import { HomeTaskNote } from './HomeTaskNote';
import { HomeTaskStatus } from './HomeTaskStatus';

/** The parent's card: tasks to confirm, those just confirmed and, on request, all others. */
export function HomeTaskReview({ childId }: { childId: string }) {
  const { t } = useTranslation();
  const recorder = useRecorder();
  const entries = useHomeTasks(childId).data ?? [];
  const [confirmedStepIds, setConfirmedStepIds] = useState<string[]>([]);
  const [isExpanded, setIsExpanded] = useState(false);
  const reviewEntries = entries.filter(
    ({ state, stepId }) => state === 'done' || confirmedStepIds.includes(stepId),
  );

  function confirmTask(entry: HomeTaskEntry) {
    // The parent confirms the note on this screen, also if the pupil has since changed it on another device.
    recorder.recordHomeTask({ ...entry, state: 'confirmed', note: entry.note ?? '' });
    setConfirmedStepIds([...confirmedStepIds, entry.stepId]);
  }

  if (entries.length === 0) return null;
  return (
    <Card testID="task-review" className="gap-3">
      <View>
        <Text role="heading" variant="label">
          {t('homeTasks.title')}
        </Text>
        {reviewEntries.length === 0 && (
          <Text variant="caption" color="muted">
            {t('homeTasks.nothingToConfirm')}
          </Text>
        )}
      </View>
      {(isExpanded ? entries : reviewEntries).map((entry) => (
        <View
          key={entry.stepId}
          testID={`task-review-${entry.stepId}`}
          className="gap-2 border-t border-border pt-3"
        >
          <View>
            <TitleText variant="caption" color="muted" text={entry.lessonTitle} />
            <TitleText variant="body" text={entry.instruction} />
          </View>
          <HomeTaskNote note={entry.note} />
          {entry.state === 'done' ? (
            <Button
              testID="task-confirm"
              icon={IconCheck}
              label={t('homeTasks.confirm')}
              onPress={() => confirmTask(entry)}
            />
          ) : (
            <HomeTaskStatus state={entry.state} />
          )}
        </View>
      ))}
      {entries.length > reviewEntries.length && (
        <Button
          testID="task-show-all"
          variant="outline"
          aria-expanded={isExpanded}
          label={isExpanded ? t('homeTasks.showFewer') : t('homeTasks.showAll', { value: entries.length })}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </Card>
  );
}

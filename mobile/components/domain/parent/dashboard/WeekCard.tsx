import type { Child, Dashboard, GameResult } from '@sunbula/core';
import IconShare from '@tabler/icons-react-native/IconShare';
import { useState } from 'react';
import { Share } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { formatWeekSummary, listWeekCounts } from '@/lib/dashboard/week-summary';
import { getSubjectName } from '@/lib/hooks/use-subject-name';
import { useTranslation } from '@/lib/hooks/use-translation';
import { useParentAccess } from '@/lib/pin/use-parent-access';
import { useSubjects } from '@/lib/queries/subjects';
import { useLanguage } from '@/lib/store/preferences';
import { WeeklyChart } from './WeeklyChart';

interface WeekCardProps {
  child: Child;
  dashboard: Dashboard;
  gameResults: readonly GameResult[];
}

export function WeekCard({ child, dashboard, gameResults }: WeekCardProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { isUnlocked } = useParentAccess();
  const subjects = useSubjects(child.grade).data;
  const [unsharedText, setUnsharedText] = useState<string>();

  function shareSummary() {
    const findSubjectName = (subjectId: string) =>
      getSubjectName(
        subjects?.find(({ id }) => id === subjectId),
        language,
      );
    const message = formatWeekSummary({ child, dashboard, gameResults, getSubjectName: findSubjectName }, t);
    // Some desktop browsers have no share sheet. AbortError means that the parent closed it.
    Share.share({ message }).catch((error: Error) => error.name !== 'AbortError' && setUnsharedText(message));
  }

  return (
    <Card className="gap-3">
      <WeeklyChart week={dashboard.week} />
      <View testID="week-counts" className="flex-row flex-wrap gap-2">
        {listWeekCounts(dashboard, gameResults, t).map((count) => (
          <View key={count} className="max-w-full rounded-full bg-inset px-3 py-1">
            <Text variant="caption">{count}</Text>
          </View>
        ))}
      </View>
      <Button
        testID="share-week"
        variant="outline"
        icon={IconShare}
        label={t('dashboard.share.button')}
        onPress={shareSummary}
      />
      {unsharedText !== undefined && isUnlocked && (
        <Sheet title={t('dashboard.share.copy')} onClose={() => setUnsharedText(undefined)}>
          <View className="rounded-lg bg-inset p-3">
            <Text testID="week-summary-text" variant="caption" className="web:select-all">
              {unsharedText}
            </Text>
          </View>
        </Sheet>
      )}
    </Card>
  );
}

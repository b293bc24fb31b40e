import type { Attempt } from '@sunbula/core';
import { memo } from 'react';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { TitleText } from '@/components/ui/TitleText';
import { View } from '@/components/ui/View';
import { formatDate, formatMinutes } from '@/lib/dates';
import { useTranslation } from '@/lib/hooks/use-translation';

export const HistoryRow = memo(function HistoryRow({ attempt }: { attempt: Attempt }) {
  const { t } = useTranslation();
  const { id, lessonTitle, status, score, minutes, startedAt, finishedAt } = attempt;
  return (
    <Card testID={`history-${id}`} accessible className="flex-row flex-wrap items-center gap-x-3">
      <View className="shrink grow basis-[8rem]">
        <TitleText text={lessonTitle} />
        <Text variant="caption" color="muted">
          {t('dashboard.historyDetails', {
            date: formatDate(new Date(finishedAt ?? startedAt), t),
            minutes: formatMinutes(minutes, t),
          })}
        </Text>
      </View>
      <View className="rounded-full border border-border px-3 py-1.5">
        {status === 'completed' ? (
          <Text variant="label">{t('common.percent', { value: Math.round(score * 100) })}</Text>
        ) : (
          <Text variant="caption" color="muted">
            {t('dashboard.inProgress')}
          </Text>
        )}
      </View>
    </Card>
  );
});

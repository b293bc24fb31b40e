import type { LeaderboardEntry } from '@sunbula/core';
import clsx from 'clsx';
import { memo } from 'react';
import { Avatar } from '@/components/ui/Avatar';
import { Text } from '@/components/ui/Text';
import { TitleText } from '@/components/ui/TitleText';
import { View } from '@/components/ui/View';
import { useTranslation } from '@/lib/hooks/use-translation';
import { useWidthClass } from '@/lib/hooks/use-width-class';
import { EntryPoints } from './EntryPoints';

interface LeaderboardRowProps extends LeaderboardEntry {
  testID: string;
  isOwn: boolean;
  caption?: string;
}

export const LeaderboardRow = memo(function LeaderboardRow({
  testID,
  isOwn,
  caption,
  ...entry
}: LeaderboardRowProps) {
  const { t } = useTranslation();
  const isNarrow = useWidthClass() === 'narrow';
  const labels = (
    <>
      {caption ? <Text color="success-text">{caption}</Text> : null}
      <TitleText text={entry.nickname} />
    </>
  );
  return (
    <View
      testID={testID}
      accessible
      role="img"
      aria-label={[caption, t('challenges.entry', entry)].filter(Boolean).join('. ')}
      className={clsx(
        'rounded-xl border-2 px-3 py-2',
        isOwn ? 'border-success-border bg-success-background' : 'border-card bg-card',
      )}
    >
      <View className="flex-row flex-wrap items-center justify-end gap-x-2">
        <Text variant="heading" isCentered className="min-w-8">
          {t('common.number', { value: entry.rank })}
        </Text>
        <Avatar avatarId={entry.avatarId} size={48} />
        <View className="max-w-full grow">{!isNarrow && labels}</View>
        <EntryPoints points={entry.points} />
      </View>
      {isNarrow && labels}
    </View>
  );
});

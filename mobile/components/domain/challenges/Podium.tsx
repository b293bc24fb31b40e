import { detectTextDirection, type LeaderboardEntry } from '@sunbula/core';
import clsx from 'clsx';
import { Avatar } from '@/components/ui/Avatar';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { useTranslation } from '@/lib/hooks/use-translation';
import { EntryPoints } from './EntryPoints';

/** Entry indexes in layout order: the leader is in the middle. */
const COLUMN_ORDER = [1, 0, 2];
export const PODIUM_SIZE = COLUMN_ORDER.length;

/** The height and colour follow the rank, so tied pupils look the same. */
function PodiumColumn({ entry }: { entry: LeaderboardEntry }) {
  const { t } = useTranslation();
  const { rank, nickname, avatarId, points } = entry;
  const isFirst = rank === 1;
  return (
    <View
      testID="leaderboard-entry"
      accessible
      role="img"
      aria-label={t('challenges.entry', entry)}
      className="items-center"
    >
      <View className={clsx('rounded-full border-2', isFirst ? 'border-gold' : 'border-border')}>
        <Avatar avatarId={avatarId} size={isFirst ? 72 : 56} />
      </View>
      <Text
        variant="label"
        direction={detectTextDirection(nickname, 'ltr')}
        isCentered
        className="self-stretch"
      >
        {nickname}
      </Text>
      <EntryPoints points={points} />
      <View
        className={clsx(
          'mt-1 items-center justify-center self-stretch rounded-t-lg',
          isFirst ? 'bg-highlight' : 'bg-primary',
        )}
        style={{ minHeight: 104 - 20 * rank }}
      >
        <Text variant="title" color={isFirst ? 'ink' : 'white'}>
          {t('common.number', { value: rank })}
        </Text>
      </View>
    </View>
  );
}

export function Podium({ entries }: { entries: LeaderboardEntry[] }) {
  return (
    <View
      testID="leaderboard-podium"
      className="flex-row items-end gap-1 overflow-hidden rounded-xl bg-card px-2 pt-4"
    >
      {COLUMN_ORDER.map((index) => (
        <View key={index} className="flex-1">
          {entries[index] && <PodiumColumn entry={entries[index]} />}
        </View>
      ))}
    </View>
  );
}

import { detectTextDirection, type LeaderboardEntry } from '@sunbula/core';
import clsx from 'clsx';
import { Avatar } from '@/components/ui/Avatar';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { useDrawingScale } from '@/lib/hooks/use-drawing-scale';
import { useTranslation } from '@/lib/hooks/use-translation';
import { EntryPoints } from './EntryPoints';

/** Entry indexes in layout order: the leader is in the middle. */
const COLUMN_ORDER = [1, 0, 2];
export const PODIUM_SIZE = COLUMN_ORDER.length;

const PEDESTAL_STYLES = {
  first: { className: 'bg-highlight', color: 'ink' },
  other: { className: 'bg-primary', color: 'white' },
  vacant: { className: 'bg-inset', color: 'muted' },
} as const;

/** The height and colour follow the rank, so tied pupils look the same. */
function Pedestal({ rank, isVacant }: { rank: number; isVacant?: boolean }) {
  const { t } = useTranslation();
  const scale = useDrawingScale();
  const { className, color } = PEDESTAL_STYLES[isVacant ? 'vacant' : rank === 1 ? 'first' : 'other'];
  return (
    <View
      className={clsx('mt-1 items-center self-stretch rounded-t-lg', className)}
      style={{ paddingVertical: (32 - 10 * rank) * scale }}
    >
      <Text variant="title" color={color}>
        {t('common.number', { value: rank })}
      </Text>
    </View>
  );
}

function PodiumColumn({ entry }: { entry: LeaderboardEntry }) {
  const { t } = useTranslation();
  const scale = useDrawingScale();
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
        <Avatar avatarId={avatarId} size={(isFirst ? 72 : 56) * scale} />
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
      <Pedestal rank={rank} />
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
          {entries[index] ? <PodiumColumn entry={entries[index]} /> : <Pedestal rank={index + 1} isVacant />}
        </View>
      ))}
    </View>
  );
}

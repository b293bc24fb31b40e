import { detectTextDirection, splitWords, type LeaderboardEntry } from '@sunbula/core';
import clsx from 'clsx';
import { useWindowDimensions } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { useDrawingScale } from '@/lib/hooks/use-drawing-scale';
import { useTranslation } from '@/lib/hooks/use-translation';
import { CONTENT_MAX_WIDTH } from '@/lib/theme';
import { EntryPoints } from './EntryPoints';

/** Entry indexes in layout order: the leader is in the middle. */
const COLUMN_ORDER = [1, 0, 2];
export const PODIUM_SIZE = COLUMN_ORDER.length;
const HORIZONTAL_SPACING = 56;
/** More than the average width of a label's character. */
const CHARACTER_WIDTH = 12;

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

function PodiumColumn({ entry, hasLabels }: { entry: LeaderboardEntry; hasLabels: boolean }) {
  const { t } = useTranslation();
  const scale = useDrawingScale();
  const { rank, nickname, avatarId, points } = entry;
  const isFirst = rank === 1;
  return (
    <View
      testID={hasLabels ? 'leaderboard-entry' : undefined}
      aria-hidden={!hasLabels}
      accessible
      role="img"
      aria-label={t('challenges.entry', entry)}
      className="items-center"
    >
      <View className={clsx('rounded-full border-2', isFirst ? 'border-gold' : 'border-border')}>
        <Avatar avatarId={avatarId} size={(isFirst ? 72 : 56) * scale} />
      </View>
      {hasLabels && (
        <>
          <Text
            variant="label"
            direction={detectTextDirection(nickname, 'ltr')}
            isCentered
            className="self-stretch"
          >
            {nickname}
          </Text>
          <EntryPoints points={points} />
        </>
      )}
      <Pedestal rank={rank} />
    </View>
  );
}

/** Whether each word of the leaders' nicknames fits a column of the podium. */
export function useDoNicknamesFit(entries: LeaderboardEntry[] = []): boolean {
  const columnWidth =
    (Math.min(useWindowDimensions().width, CONTENT_MAX_WIDTH) - HORIZONTAL_SPACING) / PODIUM_SIZE;
  return entries
    .slice(0, PODIUM_SIZE)
    .flatMap(({ nickname }) => splitWords(nickname))
    .every((word) => word.length * CHARACTER_WIDTH <= columnWidth);
}

export function Podium({ entries, hasLabels }: { entries: LeaderboardEntry[]; hasLabels: boolean }) {
  return (
    <View className="flex-row items-end gap-1 overflow-hidden rounded-xl bg-card px-2 pt-4">
      {COLUMN_ORDER.map((index) => (
        <View key={index} className="flex-1">
          {entries[index] ? (
            <PodiumColumn entry={entries[index]} hasLabels={hasLabels} />
          ) : (
            <Pedestal rank={index + 1} isVacant />
          )}
        </View>
      ))}
    </View>
  );
}

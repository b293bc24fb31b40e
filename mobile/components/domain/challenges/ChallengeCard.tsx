import type { Challenge } from '@sunbula/core';
import clsx from 'clsx';
import { Illustration } from '@/components/ui/Illustration';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { View } from '@/components/ui/View';
import { getDisplayedTime } from '@/lib/challenges/schedule';
import { getSubjectIllustration } from '@/lib/constants/subjects';
import { formatDateTime } from '@/lib/dates';
import { useSubjectName } from '@/lib/hooks/use-subject-name';
import { useTranslation } from '@/lib/hooks/use-translation';
import { useWidthClass } from '@/lib/hooks/use-width-class';
import { useSubjects } from '@/lib/queries/subjects';

interface ChallengeCardProps {
  challenge: Challenge;
  isSelected: boolean;
  onPress(): void;
}

export function ChallengeCard({ challenge, isSelected, onPress }: ChallengeCardProps) {
  const { t } = useTranslation();
  const isNarrow = useWidthClass() === 'narrow';
  const { id, grade, subjectId, status } = challenge;
  const subjectName = useSubjectName(useSubjects(grade).data?.find((subject) => subject.id === subjectId));
  // Last week's challenge is always listed, and must not push the leaderboard off a small screen.
  const isCompact = status !== 'active' && !isSelected;
  return (
    <Touchable
      testID={`challenge-${id}`}
      role="tab"
      aria-selected={isSelected}
      onPress={onPress}
      className={clsx(
        'rounded-xl border-2 p-3',
        !isNarrow && 'flex-row items-center gap-3',
        isSelected ? 'border-gold-border bg-gold-background' : 'border-card bg-card',
      )}
    >
      {!isNarrow && (
        <Illustration
          name={subjectId ? getSubjectIllustration(subjectId) : 'trophy'}
          size={isCompact ? 30 : 44}
        />
      )}
      <View className={clsx(!isNarrow && 'flex-1')}>
        <Text variant="label">
          {subjectId ? t('challenges.subject', { subject: subjectName }) : t('challenges.allSubjects')}
        </Text>
        {!isCompact && (
          <Text color="muted">
            {t(`challenges.status.${status}`, { date: formatDateTime(getDisplayedTime(challenge), t) })}
          </Text>
        )}
      </View>
      {isCompact && <Text color="muted">{t(`challenges.shortStatus.${status}`)}</Text>}
    </Touchable>
  );
}

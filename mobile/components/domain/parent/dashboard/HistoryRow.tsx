import { useNavigation } from '@react-navigation/native';
import type { Attempt, Child } from '@sunbula/core';
import IconChevronRight from '@tabler/icons-react-native/IconChevronRight';
import { memo } from 'react';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { TitleText } from '@/components/ui/TitleText';
import { Touchable } from '@/components/ui/Touchable';
import { View } from '@/components/ui/View';
import { formatAttemptTime, formatPercent, getAttemptTitle, useCourseName } from '@/lib/dashboard/labels';
import { useTranslation } from '@/lib/hooks/use-translation';
import type { ParentScreenProps } from '@/lib/navigation/routes';

interface HistoryRowProps {
  testID: string;
  child: Child;
  attempt: Attempt;
  hasCourseName?: boolean;
}

export const HistoryRow = memo(function HistoryRow({
  testID,
  child,
  attempt,
  hasCourseName = true,
}: HistoryRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation<ParentScreenProps<'Dashboard'>['navigation']>();
  const courseName = useCourseName(child, attempt);
  return (
    <Touchable
      testID={testID}
      onPress={() => navigation.navigate('Attempt', { child, attempt })}
      className="flex-row flex-wrap items-center gap-x-2 rounded-xl bg-card py-3 pe-3 ps-4"
    >
      <View className="shrink grow basis-[8rem]">
        <TitleText text={getAttemptTitle(attempt, t)} />
        {hasCourseName && <Text variant="caption">{courseName}</Text>}
        <Text variant="caption" color="muted">
          {formatAttemptTime(attempt, t)}
        </Text>
      </View>
      <View className="rounded-full border border-border px-3 py-1.5">
        {attempt.status === 'completed' ? (
          <Text variant="label">{formatPercent(attempt.score, t)}</Text>
        ) : (
          <Text variant="caption" color="muted">
            {t('dashboard.inProgress')}
          </Text>
        )}
      </View>
      <Icon icon={IconChevronRight} color="muted" size={22} isDirectional />
    </Touchable>
  );
});

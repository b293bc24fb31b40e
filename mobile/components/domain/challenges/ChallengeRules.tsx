import type { Challenge } from '@sunbula/core';
import IconCloudUpload from '@tabler/icons-react-native/IconCloudUpload';
import IconStar from '@tabler/icons-react-native/IconStar';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { useTranslation } from '@/lib/hooks/use-translation';

export function ChallengeRules({ challenge }: { challenge: Challenge }) {
  const { t } = useTranslation();
  const grade = t('common.grade', { context: String(challenge.grade) });
  const rules = [
    [
      IconStar,
      t(challenge.subjectId ? 'challenges.countedSubjectPoints' : 'challenges.countedPoints', { grade }),
    ],
    [IconCloudUpload, t('challenges.offlinePoints')],
  ] as const;
  return (
    <Card testID="leaderboard-rules" className="gap-2">
      {rules.map(([icon, text]) => (
        <View key={text} className="flex-row items-center gap-3">
          <Icon icon={icon} color="gold-text" />
          <Text color="muted" className="flex-1">
            {text}
          </Text>
        </View>
      ))}
    </Card>
  );
}

import type { Dashboard, SkillSummary } from '@sunbula/core';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { TitleText } from '@/components/ui/TitleText';
import { View } from '@/components/ui/View';
import { useTranslation } from '@/lib/hooks/use-translation';

const GROUPS = {
  strengths: { color: 'success-border', emptyKey: 'dashboard.noStrengths', maxPercent: 100 },
  // A need is below 50%, so it never rounds up to it.
  needs: { color: 'gold', emptyKey: 'dashboard.noNeeds', maxPercent: 49 },
} as const;

function SkillGroup({ name, skills }: { name: keyof typeof GROUPS; skills: SkillSummary[] }) {
  const { t } = useTranslation();
  const { color, emptyKey, maxPercent } = GROUPS[name];
  return (
    <View testID={`dashboard-${name}`} className="gap-2">
      <Text role="heading" variant="label">
        {t(`dashboard.${name}`)}
      </Text>
      {skills.length === 0 && (
        <Text variant="caption" color="muted">
          {t(emptyKey)}
        </Text>
      )}
      {skills.map(({ skillId, title, value }) => (
        <View key={skillId} accessible className="flex-row flex-wrap items-center gap-x-2">
          <View className="shrink grow-[9] basis-[11rem]">
            <TitleText variant="caption" text={title} />
          </View>
          <View className="grow basis-[7.5rem] flex-row items-center gap-1">
            <View className="flex-1">
              <ProgressBar value={value} color={color} />
            </View>
            <View className="min-w-12 items-end">
              <Text variant="label">
                {t('common.percent', { value: Math.min(maxPercent, Math.round(value * 100)) })}
              </Text>
            </View>
          </View>
        </View>
      ))}
    </View>
  );
}

export function SkillsCard({ strengths, needs }: Pick<Dashboard, 'strengths' | 'needs'>) {
  return (
    <Card className="gap-3">
      <SkillGroup name="strengths" skills={strengths} />
      <SkillGroup name="needs" skills={needs} />
    </Card>
  );
}

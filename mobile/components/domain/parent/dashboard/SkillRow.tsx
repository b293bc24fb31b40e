import type { SkillSummary } from '@sunbula/core';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { TitleText } from '@/components/ui/TitleText';
import { View } from '@/components/ui/View';
import { formatPercent } from '@/lib/dashboard/labels';
import { useTranslation } from '@/lib/hooks/use-translation';
import type { ColorName } from '@/lib/theme';

export interface SkillRowProps {
  skill: SkillSummary;
  subtitle?: string;
  color: ColorName;
  /** Keeps a value below a threshold from being rounded up to it. */
  maxValue: number;
}

export function SkillRow({ skill: { title, value }, subtitle, color, maxValue }: SkillRowProps) {
  const { t } = useTranslation();
  return (
    <View accessible>
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <TitleText variant="body" text={title} />
        </View>
        <Text variant="label">{formatPercent(Math.min(maxValue, value), t)}</Text>
      </View>
      <View className="flex-row flex-wrap items-center gap-x-2">
        {subtitle ? (
          <Text variant="caption" color="muted" className="min-w-[60%] max-w-full">
            {subtitle}
          </Text>
        ) : null}
        <View className="grow basis-[4rem]">
          <ProgressBar value={value} color={color} />
        </View>
      </View>
    </View>
  );
}

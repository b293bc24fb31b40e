import type { AttemptSummary } from '@sunbula/core';
import { Card } from '@/components/ui/Card';
import { Illustration } from '@/components/ui/Illustration';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { useTranslation } from '@/lib/hooks/use-translation';

export function ScoreCard({ summary: { score, correct, total, points } }: { summary: AttemptSummary }) {
  const { t } = useTranslation();
  return (
    <Card className="flex-row flex-wrap gap-2">
      <View className="grow basis-[7.75rem] items-center gap-1">
        <ProgressRing value={score} size={124} color="success-border">
          <Text testID="result-score" variant="title" maxFontSizeMultiplier={1.4}>
            {t('common.percent', { value: Math.round(score * 100) })}
          </Text>
        </ProgressRing>
        {total > 0 && (
          <Text color="muted" isCentered>
            {t('result.firstTryCount', { correct, total })}
          </Text>
        )}
      </View>
      <View className="grow basis-[7.75rem] items-center gap-1">
        <Illustration name="star" size={68} />
        <Text testID="result-points" variant="display" color="gold-text">
          {t('common.number', { value: points })}
        </Text>
        <Text color="muted" isCentered>
          {t('result.pointsEarned')}
        </Text>
      </View>
    </Card>
  );
}

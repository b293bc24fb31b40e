import type { AttemptResult } from '@sunbula/core';
import clsx from 'clsx';
import { useWindowDimensions } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Illustration } from '@/components/ui/Illustration';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { useActiveChild } from '@/lib/hooks/use-active-child';
import { useDrawingScale } from '@/lib/hooks/use-drawing-scale';
import { useTranslation } from '@/lib/hooks/use-translation';
import { useWidthClass } from '@/lib/hooks/use-width-class';
import { Celebration } from './Celebration';

/** In a shorter window the celebration would push the main button off the screen. */
const MIN_CELEBRATION_HEIGHT = 700;
const CELEBRATION_HEIGHT_RATIO = 0.22;

interface ScoreCardProps {
  result: AttemptResult;
  isPassed: boolean;
}

export function ScoreCard({ result: { score, correct, total, points }, isPassed }: ScoreCardProps) {
  const { t } = useTranslation();
  const scale = useDrawingScale();
  const widthClass = useWidthClass();
  const isNarrow = widthClass === 'narrow';
  const { height } = useWindowDimensions();
  const { avatarId } = useActiveChild();
  const ringSize = 124 * (isNarrow ? 1.5 : scale);
  return (
    <Card className="flex-row flex-wrap gap-2">
      {isPassed && !isNarrow && height >= MIN_CELEBRATION_HEIGHT && (
        <View className="w-full">
          <Celebration avatarId={avatarId} size={height * CELEBRATION_HEIGHT_RATIO} />
        </View>
      )}
      <View className="grow basis-[7.75rem] items-center gap-1">
        <ProgressRing value={score} size={ringSize} color="success-border">
          <Text
            testID="result-score"
            variant={widthClass === 'regular' ? 'display' : 'title'}
            maxFontSizeMultiplier={2}
          >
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
        <View
          className={clsx('items-center justify-center', isNarrow && 'flex-row gap-2')}
          style={{ minHeight: isNarrow ? 0 : ringSize }}
        >
          <Illustration name="star" size={68 * scale} />
          <Text testID="result-points" variant="display" color="gold-text">
            {t('common.number', { value: points })}
          </Text>
        </View>
        <Text color="muted" isCentered>
          {t('result.pointsEarned')}
        </Text>
      </View>
    </Card>
  );
}

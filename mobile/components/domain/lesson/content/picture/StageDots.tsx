import { createRange } from '@sunbula/core/pictures';
import clsx from 'clsx';
import { View } from '@/components/ui/View';
import { useTranslation } from '@/lib/hooks/use-translation';

export function StageDots({ stage, stageCount }: { stage: number; stageCount: number }) {
  const { t } = useTranslation();
  return (
    <View
      testID="picture-stage"
      accessible
      role="img"
      aria-label={t('pictures.stagePosition', {
        position: Math.min(stage + 1, stageCount),
        total: stageCount,
      })}
      className="shrink flex-row flex-wrap justify-center gap-1.5"
    >
      {createRange(stageCount).map((index) => (
        <View
          key={index}
          className={clsx(
            'h-2.5 w-2.5 rounded-full',
            index <= stage ? 'bg-accent-text' : 'border border-input-border',
          )}
        />
      ))}
    </View>
  );
}

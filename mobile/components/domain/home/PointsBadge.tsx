import clsx from 'clsx';
import { Illustration } from '@/components/ui/Illustration';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { useTranslation } from '@/lib/hooks/use-translation';
import { useWidthClass } from '@/lib/hooks/use-width-class';

export function PointsBadge({ points }: { points: number }) {
  const { t } = useTranslation();
  // A long total beside the star would leave the greeting less than a word's width.
  const isStacked = useWidthClass() === 'compact' && points >= 100;
  return (
    <View
      testID="points-total"
      accessible
      role="img"
      aria-label={t('common.points', { value: points })}
      className={clsx(
        'items-center border border-gold-border bg-gold-background',
        isStacked ? 'min-w-touch rounded-lg px-2 pt-1.5' : 'flex-row gap-1 rounded-full px-3 py-1.5',
      )}
    >
      <Illustration name="star" size={24} />
      <Text variant="label" color="gold-text">
        {t('common.number', { value: points })}
      </Text>
    </View>
  );
}

import { Illustration } from '@/components/ui/Illustration';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { useTranslation } from '@/lib/hooks/use-translation';

export function PointsBadge({ points }: { points: number }) {
  const { t } = useTranslation();
  return (
    <View
      testID="points-total"
      accessible
      role="img"
      aria-label={t('common.points', { value: points })}
      className="flex-row items-center gap-1 rounded-full border border-gold-border bg-gold-background px-3 py-1.5"
    >
      <Illustration name="star" size={24} />
      <Text variant="label" color="gold-text">
        {t('common.number', { value: points })}
      </Text>
    </View>
  );
}

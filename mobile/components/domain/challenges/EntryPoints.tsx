import { Illustration } from '@/components/ui/Illustration';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { useTranslation } from '@/lib/hooks/use-translation';

export function EntryPoints({ points }: { points: number }) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-1">
      <Illustration name="star" size={20} />
      <Text variant="label" color="gold-text">
        {t('common.number', { value: points })}
      </Text>
    </View>
  );
}

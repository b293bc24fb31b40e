import IconStarFilled from '@tabler/icons-react-native/IconStarFilled';
import { Icon } from '@/components/ui/Icon';
import { Illustration } from '@/components/ui/Illustration';
import { View } from '@/components/ui/View';
import { useTranslation } from '@/lib/hooks/use-translation';

export function StarRating({ starCount, size }: { starCount: number; size: number }) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t('games.stars', { value: starCount })}
      className="flex-row gap-1"
    >
      {[1, 2, 3].map((star) =>
        star <= starCount ? (
          <Illustration key={star} name="star" size={size} />
        ) : (
          <View key={star} className="opacity-30">
            <Icon icon={IconStarFilled} color="input-border" size={size} />
          </View>
        ),
      )}
    </View>
  );
}

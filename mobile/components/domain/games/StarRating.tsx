import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Illustration } from '@/components/ui/Illustration';

export function StarRating({ starCount, size }: { starCount: number; size: number }) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t('games.stars', { value: starCount })}
      className="flex-row gap-1"
    >
      {[1, 2, 3].map((star) => (
        <View key={star} className={star <= starCount ? 'opacity-100' : 'opacity-20'}>
          <Illustration name="star" size={size} />
        </View>
      ))}
    </View>
  );
}

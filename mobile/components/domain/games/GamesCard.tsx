import { Gradient } from '@/components/ui/Gradient';
import { Illustration } from '@/components/ui/Illustration';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { View } from '@/components/ui/View';
import { useDrawingScale } from '@/lib/hooks/use-drawing-scale';
import { useTranslation } from '@/lib/hooks/use-translation';
import { GOLD_GRADIENT } from '@/lib/theme';

export function GamesCard({ onPress }: { onPress(): void }) {
  const { t } = useTranslation();
  const scale = useDrawingScale();
  return (
    <Touchable
      testID="games-card"
      onPress={onPress}
      className="flex-row flex-wrap items-center gap-3 overflow-hidden rounded-xl bg-highlight"
      style={{ padding: 16 * scale }}
    >
      <Gradient colors={GOLD_GRADIENT} />
      <View className="grow basis-[7rem]">
        <Text variant="title" color="ink">
          {t('games.title')}
        </Text>
        <Text color="ink">{[t('games.letters'), t('games.numbers')].join('\n')}</Text>
      </View>
      <Illustration name="castle" size={80 * scale} />
    </Touchable>
  );
}

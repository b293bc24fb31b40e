import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gradient } from '@/components/ui/Gradient';
import { Illustration, type IllustrationName } from '@/components/ui/Illustration';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { GOLD_GRADIENT } from '@/lib/theme';

interface GameCardProps {
  testID: string;
  title: string;
  subtitle: string;
  illustration: IllustrationName;
  /** Letters or numerals that identify the game to a pupil who cannot read. */
  sample?: string;
  onPress(): void;
}

export function GameCard({ title, subtitle, illustration, sample, ...props }: GameCardProps) {
  return (
    <Touchable {...props} className="flex-row items-center gap-3 overflow-hidden rounded-xl bg-highlight p-4">
      <Gradient colors={GOLD_GRADIENT} />
      <View className="flex-1">
        {sample ? (
          <Text variant="display" color="ink" direction="rtl" className="self-start">
            {sample}
          </Text>
        ) : null}
        <Text variant="title" color="ink">
          {title}
        </Text>
        <Text color="ink">{subtitle}</Text>
      </View>
      <Illustration name={illustration} size={80} />
    </Touchable>
  );
}

export function GamesCard({ onPress }: { onPress(): void }) {
  const { t } = useTranslation();
  return (
    <GameCard
      testID="games-card"
      title={t('games.title')}
      subtitle={`${t('games.letters')} · ${t('games.numbers')}`}
      illustration="castle"
      onPress={onPress}
    />
  );
}

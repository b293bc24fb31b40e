import { useNavigation } from '@react-navigation/native';
import IconX from '@tabler/icons-react-native/IconX';
import type { ReactNode } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { useTranslation } from '@/lib/hooks/use-translation';
import { useWidthClass } from '@/lib/hooks/use-width-class';

interface FloorHeaderProps {
  floor: number;
  /** From 0 to 1. */
  progress: number;
  trailing?: ReactNode;
}

export function FloorHeader({ floor, progress, trailing }: FloorHeaderProps) {
  const { t } = useTranslation();
  const isNarrow = useWidthClass() === 'narrow';
  const navigation = useNavigation();
  return (
    <View className="flex-row items-center gap-2">
      <IconButton
        testID="back-button"
        icon={IconX}
        label={t('games.backToTower')}
        onPress={navigation.goBack}
      />
      <View className="min-h-touch flex-1 flex-row items-center gap-3 rounded-2xl bg-card px-4">
        <Text role="heading" variant={isNarrow ? 'figure' : 'label'} className="shrink">
          {t('games.floor', { floor })}
        </Text>
        <View className="flex-1">
          <ProgressBar value={progress} color="accent-text" />
        </View>
      </View>
      {trailing}
    </View>
  );
}

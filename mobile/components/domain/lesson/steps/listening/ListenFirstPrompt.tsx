import IconEar from '@tabler/icons-react-native/IconEar';
import IconEye from '@tabler/icons-react-native/IconEye';
import { InterfaceView } from '@/components/layout/InterfaceView';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { useTranslation } from '@/lib/hooks/use-translation';
import { useReader } from '@/lib/listening/hooks';

export function ListenFirstPrompt() {
  const { t } = useTranslation();
  const reader = useReader();
  return (
    <InterfaceView className="items-center gap-3 p-2">
      <View className="max-w-full flex-row items-center gap-2">
        <Icon icon={IconEar} color="accent-text" size={44} />
        <Text className="shrink">{t('listening.listenFirst')}</Text>
      </View>
      <Button
        testID="transcript-button"
        variant="outline"
        isPill
        icon={IconEye}
        label={t('listening.showText')}
        onPress={reader.showText}
      />
    </InterfaceView>
  );
}

import { useNavigation } from '@react-navigation/native';
import IconDatabase from '@tabler/icons-react-native/IconDatabase';
import IconDeviceMobile from '@tabler/icons-react-native/IconDeviceMobile';
import IconEye from '@tabler/icons-react-native/IconEye';
import IconTrash from '@tabler/icons-react-native/IconTrash';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { useTranslation } from '@/lib/hooks/use-translation';

const SECTIONS = [
  ['stored', IconDatabase],
  ['shared', IconEye],
  ['device', IconDeviceMobile],
  ['deletion', IconTrash],
] as const;

export function PrivacyScreen() {
  const { t } = useTranslation();
  const { goBack } = useNavigation();
  return (
    <Screen
      testID="privacy-screen"
      header={<ScreenHeader title={t('privacy.title')} subtitle={t('auth.privacy')} onBack={goBack} />}
    >
      {SECTIONS.map(([name, icon]) => (
        <Card key={name} className="gap-2">
          <View className="flex-row items-center gap-2">
            <Icon icon={icon} color="primary-text" />
            <Text role="heading" variant="heading" className="flex-1">
              {t(`privacy.${name}.title`)}
            </Text>
          </View>
          {t(`privacy.${name}.text`)
            .split('\n')
            .map((paragraph) => (
              <Text key={paragraph}>{paragraph}</Text>
            ))}
        </Card>
      ))}
    </Screen>
  );
}

import IconArrowLeft from '@tabler/icons-react-native/IconArrowLeft';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gradient } from '@/components/ui/Gradient';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { BRAND_GRADIENT, createGradient } from '@/lib/theme';
import { Column } from './Column';

interface ScreenHeaderProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  /** A subject's colour; the default is the brand green. */
  color?: string;
  onBack?(): void;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  color,
  onBack,
  leading,
  trailing,
  children,
}: ScreenHeaderProps) {
  const { t } = useTranslation();
  return (
    <View className="overflow-hidden rounded-b-2xl">
      <Gradient colors={color ? createGradient(color) : BRAND_GRADIENT} />
      <Column className="gap-3 py-5">
        <View className="flex-row flex-wrap items-center gap-3">
          {onBack && (
            <IconButton
              testID="back-button"
              icon={IconArrowLeft}
              isDirectional
              variant="header"
              label={t('common.back')}
              onPress={onBack}
            />
          )}
          {leading}
          <View className="grow basis-[6rem]">
            <Text role="heading" variant="title" color="white">
              {title}
            </Text>
            {subtitle ? <Text color="white">{subtitle}</Text> : null}
          </View>
          {trailing}
        </View>
        {children}
      </Column>
    </View>
  );
}

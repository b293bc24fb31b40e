import IconArrowLeft from '@tabler/icons-react-native/IconArrowLeft';
import type { PropsWithChildren, ReactNode } from 'react';
import { Gradient } from '@/components/ui/Gradient';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { useTranslation } from '@/lib/hooks/use-translation';
import { useWidthClass } from '@/lib/hooks/use-width-class';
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
  const widthClass = useWidthClass();
  const isCompact = widthClass !== 'regular';
  const isNarrow = widthClass === 'narrow';
  // Enlarged text between two controls would break inside words.
  const hasTitleRow = isNarrow && Boolean(trailing && (onBack ?? leading));
  const titleText = (
    <Text role="heading" variant={isCompact ? 'heading' : 'title'} color="white">
      {title}
    </Text>
  );
  const subtitleText = subtitle ? <Text color="white">{subtitle}</Text> : null;

  return (
    <View className="overflow-hidden rounded-b-2xl">
      <Gradient colors={color ? createGradient(color) : BRAND_GRADIENT} />
      <Column className={isCompact ? 'py-3' : 'gap-3 py-5'}>
        <View className="flex-row items-center gap-3">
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
          <View className="flex-1">
            {!hasTitleRow && titleText}
            {!isNarrow && subtitleText}
          </View>
          {trailing}
        </View>
        {hasTitleRow && titleText}
        {isNarrow && subtitleText}
        {children ? <View className={isCompact ? 'mt-2' : undefined}>{children}</View> : null}
      </Column>
    </View>
  );
}

import IconChevronRight from '@tabler/icons-react-native/IconChevronRight';
import clsx from 'clsx';
import type { ReactNode } from 'react';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { TitleText } from '@/components/ui/TitleText';
import { Touchable } from '@/components/ui/Touchable';
import { View } from '@/components/ui/View';
import { useWidthClass } from '@/lib/hooks/use-width-class';
import type { ColorName } from '@/lib/theme';

interface SettingsRowProps {
  testID: string;
  leading: ReactNode;
  title: string;
  subtitle?: string;
  color?: ColorName;
  onPress(): void;
}

export function SettingsRow({ leading, title, subtitle, color, ...props }: SettingsRowProps) {
  const isNarrow = useWidthClass() === 'narrow';
  return (
    <Touchable {...props} className="min-h-touch flex-row items-center gap-2 rounded-xl bg-card p-3">
      <View className={clsx(!isNarrow && 'w-12 items-center')}>{leading}</View>
      <View className="flex-1">
        <TitleText text={title} color={color} />
        {subtitle ? (
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {!isNarrow && <Icon icon={IconChevronRight} color="muted" size={22} isDirectional />}
    </Touchable>
  );
}

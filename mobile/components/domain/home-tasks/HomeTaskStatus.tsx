import type { HomeTaskEntry } from '@sunbula/core';
import IconCircleCheck from '@tabler/icons-react-native/IconCircleCheck';
import IconCircleDashed from '@tabler/icons-react-native/IconCircleDashed';
import IconHourglass from '@tabler/icons-react-native/IconHourglass';
import clsx from 'clsx';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { useTranslation } from '@/lib/hooks/use-translation';

const STATE_STYLES = {
  todo: { icon: IconCircleDashed, color: 'muted', className: 'bg-inset' },
  done: { icon: IconHourglass, color: 'gold-text', className: 'bg-gold-background' },
  confirmed: { icon: IconCircleCheck, color: 'success-text', className: 'bg-success-background' },
} as const;

export function HomeTaskStatus({ state }: Pick<HomeTaskEntry, 'state'>) {
  const { t } = useTranslation();
  const { icon, color, className } = STATE_STYLES[state];
  return (
    <View
      testID={`task-state-${state}`}
      aria-live="polite"
      className={clsx('max-w-full flex-row items-center gap-2 self-start rounded-xl px-3 py-1', className)}
    >
      <Icon icon={icon} color={color} size={22} />
      <Text color={color} className="shrink">
        {t(`homeTasks.state.${state}`)}
      </Text>
    </View>
  );
}

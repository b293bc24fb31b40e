import IconCheck from '@tabler/icons-react-native/IconCheck';
import IconLock from '@tabler/icons-react-native/IconLock';
import IconPlayerPlayFilled from '@tabler/icons-react-native/IconPlayerPlayFilled';
import IconWifiOff from '@tabler/icons-react-native/IconWifiOff';
import clsx from 'clsx';
import type { PropsWithChildren, ReactNode } from 'react';
import { Icon } from '@/components/ui/Icon';
import { TitleText } from '@/components/ui/TitleText';
import { Touchable } from '@/components/ui/Touchable';
import { View } from '@/components/ui/View';
import { useWidthClass } from '@/lib/hooks/use-width-class';

const BADGES = {
  locked: { icon: IconLock, className: 'bg-viewer-control' },
  offline: { icon: IconWifiOff, className: 'bg-viewer-control' },
  passed: { icon: IconCheck, className: 'bg-primary' },
  open: { icon: IconPlayerPlayFilled, className: 'bg-accent' },
};

export type BadgeName = keyof typeof BADGES;

/** Tells a pupil who cannot read what to open. */
export function BadgedPicture({ badge, children }: PropsWithChildren<{ badge: BadgeName }>) {
  return (
    <View>
      <View className={badge === 'locked' ? 'opacity-50' : 'opacity-100'}>{children}</View>
      <View
        testID={`badge-${badge}`}
        className={clsx('absolute -bottom-1 -end-1 rounded-full p-1.5', BADGES[badge].className)}
      >
        <Icon icon={BADGES[badge].icon} color="white" size={18} />
      </View>
    </View>
  );
}

interface ActivityRowProps extends PropsWithChildren {
  testID: string;
  title: string;
  picture: ReactNode;
  badge: BadgeName;
  /** The colours of the border and the background. */
  className: string;
  /** A second control at the row's end. */
  trailing?: ReactNode;
  onPress(): unknown;
}

/** A row that opens a lesson, a review or a test. `children` are the details under its title. */
export function ActivityRow({
  title,
  picture,
  badge,
  className,
  trailing,
  children,
  ...props
}: ActivityRowProps) {
  const isNarrow = useWidthClass() === 'narrow';
  return (
    <View className={clsx('flex-row items-center rounded-xl border-2', className)}>
      <Touchable
        {...props}
        className={clsx(
          'flex-1 gap-3 rounded-xl py-2 ps-3',
          isNarrow ? 'items-start' : 'flex-row items-center',
          (isNarrow || !trailing) && 'pe-3',
        )}
      >
        <BadgedPicture badge={badge}>{picture}</BadgedPicture>
        <View className={isNarrow ? 'self-stretch' : 'flex-1'}>
          <TitleText text={title} />
          <View className="flex-row flex-wrap items-center gap-x-2">{children}</View>
        </View>
      </Touchable>
      {trailing ? (
        <View className={isNarrow ? 'absolute end-0 top-4' : 'flex-row self-stretch'}>{trailing}</View>
      ) : null}
    </View>
  );
}

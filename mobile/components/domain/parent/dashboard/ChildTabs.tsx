import type { Child } from '@sunbula/core';
import clsx from 'clsx';
import { BUTTON_VARIANTS } from '@/components/ui/button-variants';
import { Illustration } from '@/components/ui/Illustration';
import { TitleText } from '@/components/ui/TitleText';
import { Touchable } from '@/components/ui/Touchable';
import { View } from '@/components/ui/View';
import { getAvatarName } from '@/lib/constants/avatars';

interface ChildTabsProps {
  profiles: Child[];
  selectedChildId: string;
  onSelect(childId: string): void;
}

export function ChildTabs({ profiles, selectedChildId, onSelect }: ChildTabsProps) {
  return (
    <View role="tablist" className="flex-row flex-wrap gap-2">
      {profiles.map(({ id, firstName, avatarId }) => {
        const { className, color } = BUTTON_VARIANTS[id === selectedChildId ? 'headerSelected' : 'header'];
        return (
          <Touchable
            key={id}
            testID={`child-tab-${id}`}
            role="tab"
            aria-selected={id === selectedChildId}
            onPress={() => onSelect(id)}
            className={clsx(
              'min-h-12 max-w-full flex-row items-center gap-2 rounded-full border px-4',
              className,
            )}
          >
            <Illustration name={getAvatarName(avatarId)} size={28} />
            <View className="shrink">
              <TitleText text={firstName} color={color} numberOfLines={1} />
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

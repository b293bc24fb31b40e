import { AVATAR_IDS, isAvatarUnlocked } from '@sunbula/core';
import { Avatar } from '@/components/ui/Avatar';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { View } from '@/components/ui/View';
import { useTranslation } from '@/lib/hooks/use-translation';
import { WheatIcon } from './Wheat';

interface FieldGrowthProps {
  previousEarCount: number;
  earCount: number;
  onPress(): void;
}

/** Tells the pupil on the Result what an attempt has added to the field. */
export function FieldGrowth({ previousEarCount, earCount, onPress }: FieldGrowthProps) {
  const { t } = useTranslation();
  if (earCount <= previousEarCount) return null;
  const newAvatarId = AVATAR_IDS.find(
    (id) => isAvatarUnlocked(id, earCount) && !isAvatarUnlocked(id, previousEarCount),
  );
  return (
    <Touchable
      testID="field-growth"
      onPress={onPress}
      className="flex-row flex-wrap items-center gap-3 rounded-xl bg-success-background px-4 py-2"
    >
      <WheatIcon size={48} />
      <View className="grow basis-[8rem]">
        <Text variant="label" color="success-text">
          {t('field.newEars', { ears: t('field.earCount', { count: earCount - previousEarCount }) })}
        </Text>
        {newAvatarId ? <Text color="success-text">{t('field.newAvatar')}</Text> : null}
      </View>
      {newAvatarId ? <Avatar avatarId={newAvatarId} size={56} /> : null}
    </Touchable>
  );
}

import { AVATAR_IDS, getAvatarThreshold, isAvatarUnlocked, STARTER_AVATAR_IDS } from '@sunbula/core';
import IconLock from '@tabler/icons-react-native/IconLock';
import clsx from 'clsx';
import { Grid } from '@/components/ui/Grid';
import { Icon } from '@/components/ui/Icon';
import { Illustration } from '@/components/ui/Illustration';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { View } from '@/components/ui/View';
import { getAvatarName } from '@/lib/constants/avatars';
import { useTranslation } from '@/lib/hooks/use-translation';
import { WheatIcon } from './Wheat';

const REWARDS_FIRST_IDS = [...AVATAR_IDS.slice(STARTER_AVATAR_IDS.length), ...STARTER_AVATAR_IDS];

interface AvatarGalleryProps {
  earCount: number;
  selectedId: string;
  onSelect(avatarId: string): void;
}

function AvatarChoice({
  avatarId,
  earCount,
  selectedId,
  onSelect,
}: AvatarGalleryProps & { avatarId: string }) {
  const { t } = useTranslation();
  const isLocked = !isAvatarUnlocked(avatarId, earCount);
  const threshold = getAvatarThreshold(avatarId);
  const name = t(`children.avatars.${getAvatarName(avatarId)}`);
  const unselectedClassName = isLocked ? 'border-inset bg-inset' : 'border-card bg-card';
  return (
    <Touchable
      testID={`field-${avatarId}`}
      role="radio"
      aria-checked={avatarId === selectedId}
      aria-label={
        isLocked ? t('field.lockedAvatar', { name, ears: t('field.earCount', { count: threshold }) }) : name
      }
      disabled={isLocked}
      onPress={() => onSelect(avatarId)}
      className={clsx(
        'h-20 items-center justify-center rounded-lg border-4',
        avatarId === selectedId ? 'border-success-border bg-success-background' : unselectedClassName,
      )}
    >
      <View className={isLocked ? 'opacity-40' : 'opacity-100'}>
        <Illustration name={getAvatarName(avatarId)} size={isLocked ? 42 : 52} />
      </View>
      {isLocked && (
        <>
          <View className="absolute end-0 top-0">
            <Icon icon={IconLock} color="muted" size={18} />
          </View>
          <View className="flex-row items-center gap-1">
            <WheatIcon size={22} />
            <Text variant="figure">{t('common.number', { value: threshold })}</Text>
          </View>
        </>
      )}
    </Touchable>
  );
}

export function AvatarGallery(props: AvatarGalleryProps) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('field.avatars')}>
      <Grid columnCount={4}>
        {REWARDS_FIRST_IDS.map((avatarId) => (
          <AvatarChoice key={avatarId} {...props} avatarId={avatarId} />
        ))}
      </Grid>
    </View>
  );
}

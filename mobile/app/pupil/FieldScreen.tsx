import { AVATAR_IDS, getAvatarThreshold, isAvatarUnlocked } from '@sunbula/core';
import { AvatarGallery } from '@/components/domain/field/AvatarGallery';
import { FieldScene } from '@/components/domain/field/FieldScene';
import { WheatIcon } from '@/components/domain/field/Wheat';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { useActiveChild } from '@/lib/hooks/use-active-child';
import { useSpokenGuide } from '@/lib/hooks/use-spoken-guide';
import { useTranslation } from '@/lib/hooks/use-translation';
import type { FamilyScreenProps } from '@/lib/navigation/routes';
import { useProgress, useRecorder } from '@/lib/sync/hooks';

function NextAvatar({ earCount }: { earCount: number }) {
  const { t } = useTranslation();
  const avatarId = AVATAR_IDS.find((id) => !isAvatarUnlocked(id, earCount));
  if (!avatarId) return null;
  const total = getAvatarThreshold(avatarId);
  return (
    <Card className="flex-row items-center gap-3">
      <Avatar avatarId={avatarId} size={64} />
      <View className="flex-1">
        <Text variant="label">{t('field.nextAvatar')}</Text>
        <View className="flex-row items-center gap-2">
          <View className="min-w-8 flex-1">
            <ProgressBar value={earCount / total} color="gold" />
          </View>
          <Text color="muted" className="shrink">
            {t('common.countOfTotal', { value: earCount, total })}
          </Text>
          <WheatIcon size={26} />
        </View>
      </View>
    </Card>
  );
}

export function FieldScreen({ navigation }: FamilyScreenProps<'Field'>) {
  const { t } = useTranslation();
  const child = useActiveChild();
  const recorder = useRecorder();
  const earCount = useProgress(child.id, ({ masteredSkillIds }) => masteredSkillIds.length) ?? 0;
  useSpokenGuide(['field']);
  const header = (
    <ScreenHeader
      title={t('field.title')}
      subtitle={t('field.earCount', { count: earCount })}
      onBack={navigation.goBack}
      trailing={<Avatar avatarId={child.avatarId} size={64} />}
    />
  );
  return (
    <Screen testID="field-screen" header={header}>
      <FieldScene earCount={earCount} />
      <Text color="muted" isCentered>
        {t('field.explanation')}
      </Text>
      <NextAvatar earCount={earCount} />
      <Text role="heading" variant="heading">
        {t('field.avatars')}
      </Text>
      <AvatarGallery
        earCount={earCount}
        selectedId={child.avatarId}
        onSelect={(avatarId) => recorder.recordAvatar(child.id, avatarId)}
      />
    </Screen>
  );
}

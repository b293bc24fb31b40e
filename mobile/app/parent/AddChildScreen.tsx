import { AVATAR_IDS } from '@sunbula/core';
import { useTranslation } from 'react-i18next';
import { ChildForm } from '@/components/domain/children/ChildForm';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { useChildren, useCreateChild } from '@/lib/queries/children';
import type { FamilyScreenProps } from '../navigation/routes';

export function AddChildScreen({ navigation }: FamilyScreenProps<'AddChild'>) {
  const { t } = useTranslation();
  const createChild = useCreateChild();
  const siblings = useChildren().data ?? [];
  // Pupils who cannot read find their profile by its avatar, so siblings start with different ones.
  const avatarId =
    AVATAR_IDS.find((id) => !siblings.some((sibling) => sibling.avatarId === id)) ?? AVATAR_IDS[0];
  const openPicker = () => navigation.popTo('ProfilePicker');

  return (
    <Screen header={<ScreenHeader title={t('children.add')} onBack={openPicker} />}>
      <ChildForm
        defaultValues={{ avatarId }}
        onSubmit={(child) => createChild.mutateAsync(child).then(openPicker)}
      />
    </Screen>
  );
}

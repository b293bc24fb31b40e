import { STARTER_AVATAR_IDS } from '@sunbula/core';
import { ChildForm } from '@/components/domain/children/ChildForm';
import { ClassPositionsStep } from '@/components/domain/class-position/ClassPositionsStep';
import { ParentAccessProvider } from '@/components/domain/parent/pin/ParentAccessProvider';
import { PinGate } from '@/components/domain/parent/pin/PinGate';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { useTranslation } from '@/lib/hooks/use-translation';
import { useChildren, useCreateChild } from '@/lib/queries/children';
import { useSession } from '@/lib/store/session';
import type { FamilyScreenProps, ParentScreenProps } from '../../lib/navigation/routes';

function AddChildPage({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const createChild = useCreateChild();
  const siblings = useChildren().data ?? [];
  // Pupils who cannot read find their profile by its avatar, so siblings start with different ones.
  const avatarId =
    STARTER_AVATAR_IDS.find((id) => !siblings.some((sibling) => sibling.avatarId === id)) ??
    STARTER_AVATAR_IDS[0];

  if (createChild.data) return <ClassPositionsStep child={createChild.data} onClose={onClose} />;
  return (
    <Screen header={<ScreenHeader title={t('children.add')} onBack={onClose} />}>
      <ChildForm defaultValues={{ avatarId }} onSubmit={createChild.mutateAsync} />
    </Screen>
  );
}

/** Opens from sign-up and the Profile picker, behind the PIN once the family has one. */
export function AddChildScreen({ navigation }: FamilyScreenProps<'AddChild'>) {
  const hasPin = useSession(({ family }) => Boolean(family?.pinHash));
  return (
    <ParentAccessProvider>
      <PinGate isEnabled={hasPin}>
        <AddChildPage onClose={() => navigation.popTo('ProfilePicker')} />
      </PinGate>
    </ParentAccessProvider>
  );
}

/** Opens inside the parent area. */
export function NewChildScreen({ navigation }: ParentScreenProps<'NewChild'>) {
  return <AddChildPage onClose={() => navigation.isFocused() && navigation.goBack()} />;
}

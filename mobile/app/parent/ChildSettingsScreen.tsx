import { useEffect } from 'react';
import { ChildForm } from '@/components/domain/children/ChildForm';
import { DeleteChildButton } from '@/components/domain/parent/account/DeleteChildButton';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { Text } from '@/components/ui/Text';
import { useTranslation } from '@/lib/hooks/use-translation';
import { useChildren, useUpdateChild } from '@/lib/queries/children';
import type { ParentScreenProps } from '../navigation/routes';

export function ChildSettingsScreen({ navigation, route }: ParentScreenProps<'ChildSettings'>) {
  const { t } = useTranslation();
  const updateChild = useUpdateChild();
  const child = useChildren().data?.find(({ id }) => id === route.params.childId);
  // The child was deleted, here or on another device.
  useEffect(() => {
    if (!child) navigation.goBack();
  }, [child, navigation]);

  if (!child) return null;
  const { id, firstName, grade, nickname, avatarId } = child;
  return (
    <Screen
      header={
        <ScreenHeader title={t('account.childSettings')} subtitle={firstName} onBack={navigation.goBack} />
      }
    >
      <ChildForm
        defaultValues={{ firstName, grade, nickname, avatarId }}
        onSubmit={async (changes) => {
          await updateChild.mutateAsync({ id, ...changes });
          if (navigation.isFocused()) navigation.goBack();
        }}
      />
      <Text variant="caption" color="muted" isCentered className="mb-4">
        {t('account.gradeChangeHint')}
      </Text>
      <DeleteChildButton child={child} />
    </Screen>
  );
}

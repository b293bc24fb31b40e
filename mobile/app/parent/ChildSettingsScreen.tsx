import type { Child } from '@sunbula/core';
import { useEffect } from 'react';
import { ChildForm } from '@/components/domain/children/ChildForm';
import { DeleteChildButton } from '@/components/domain/parent/account/DeleteChildButton';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useTranslation } from '@/lib/hooks/use-translation';
import { useChildren, useUpdateChild } from '@/lib/queries/children';
import { useProgress } from '@/lib/sync/hooks';
import type { ParentScreenProps } from '../../lib/navigation/routes';

function EditChildForm({ child, onSaved }: { child: Child; onSaved(): void }) {
  const { t } = useTranslation();
  const updateChild = useUpdateChild(child);
  const { firstName, grade, nickname, nicknameAlias, avatarId } = child;
  return (
    <>
      {nicknameAlias ? (
        <Notice tone="gold" message={t('children.aliasNotice', { alias: nicknameAlias })} />
      ) : null}
      <ChildForm
        defaultValues={{ firstName, grade, nickname, avatarId }}
        masteredSkillCount={useProgress(child.id, ({ masteredSkillIds }) => masteredSkillIds.length)}
        onSubmit={(profile) => updateChild.mutateAsync(profile).then(onSaved)}
      />
    </>
  );
}

export function ChildSettingsScreen({ navigation, route }: ParentScreenProps<'ChildSettings'>) {
  const { t } = useTranslation();
  const child = useChildren().data?.find(({ id }) => id === route.params.childId);
  // The child was deleted, here or on another device.
  useEffect(() => {
    if (!child) navigation.goBack();
  }, [child, navigation]);

  if (!child) return null;
  return (
    <Screen
      header={
        <ScreenHeader
          title={t('account.childSettings')}
          subtitle={child.firstName}
          onBack={navigation.goBack}
        />
      }
    >
      <EditChildForm child={child} onSaved={() => navigation.isFocused() && navigation.goBack()} />
      <Text variant="caption" color="muted" isCentered className="mb-4">
        {t('account.gradeChangeHint')}
      </Text>
      <DeleteChildButton child={child} />
    </Screen>
  );
}

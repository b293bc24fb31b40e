import type { Child } from '@sunbula/core';
import IconTrash from '@tabler/icons-react-native/IconTrash';
import { useState } from 'react';
import { FormError } from '@/components/forms/FormError';
import { Icon } from '@/components/ui/Icon';
import { useTranslation } from '@/lib/hooks/use-translation';
import { useDeleteChild } from '@/lib/queries/children';
import { ParentDialog } from '../pin/ParentDialog';
import { SettingsRow } from './SettingsRow';

function DeleteChildDialog({ child, onClose }: { child: Child; onClose(): void }) {
  const { t } = useTranslation();
  const deleteChild = useDeleteChild();
  return (
    <ParentDialog
      title={t('account.deleteChildTitle', { name: child.firstName })}
      message={t('account.deleteChildMessage')}
      confirmLabel={t('account.deleteChild')}
      isLoading={deleteChild.isPending}
      onConfirm={() => deleteChild.mutate(child.id)}
      onClose={onClose}
    >
      <FormError error={deleteChild.error} />
    </ParentDialog>
  );
}

export function DeleteChildButton({ child }: { child: Child }) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <SettingsRow
        testID="delete-child"
        leading={<Icon icon={IconTrash} color="danger-text" />}
        title={t('account.deleteChild')}
        color="danger-text"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && <DeleteChildDialog child={child} onClose={() => setIsConfirming(false)} />}
    </>
  );
}

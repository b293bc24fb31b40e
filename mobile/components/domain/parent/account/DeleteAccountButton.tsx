import { zodResolver } from '@hookform/resolvers/zod';
import { passwordConfirmationSchema } from '@sunbula/core';
import IconTrash from '@tabler/icons-react-native/IconTrash';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { FormError } from '@/components/forms/FormError';
import { TextField } from '@/components/forms/TextField';
import { Icon } from '@/components/ui/Icon';
import { useTranslation } from '@/lib/hooks/use-translation';
import { useDeleteAccount } from '@/lib/queries/account';
import { ParentDialog } from '../pin/ParentDialog';
import { SettingsRow } from './SettingsRow';

function DeleteAccountDialog({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const deleteAccount = useDeleteAccount();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(passwordConfirmationSchema),
    defaultValues: { password: '' },
  });
  const submitForm = handleSubmit((confirmation) => deleteAccount.mutate(confirmation));
  return (
    <ParentDialog
      title={t('account.deleteTitle')}
      message={t('account.deleteMessage')}
      confirmLabel={t('account.delete')}
      isLoading={deleteAccount.isPending}
      onConfirm={submitForm}
      onClose={onClose}
    >
      <TextField
        testID="delete-account-password"
        control={control}
        name="password"
        kind="password"
        label={t('pin.password')}
        invalidMessage={t('auth.passwordError')}
      />
      <FormError error={deleteAccount.error} />
    </ParentDialog>
  );
}

export function DeleteAccountButton() {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <SettingsRow
        testID="delete-account"
        leading={<Icon icon={IconTrash} color="danger-text" />}
        title={t('account.delete')}
        color="danger-text"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && <DeleteAccountDialog onClose={() => setIsConfirming(false)} />}
    </>
  );
}

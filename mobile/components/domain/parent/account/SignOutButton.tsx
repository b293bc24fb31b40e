import IconLogout from '@tabler/icons-react-native/IconLogout';
import { useState } from 'react';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { useTranslation } from '@/lib/hooks/use-translation';
import { useSignOut } from '@/lib/queries/account';
import { useSyncStatus } from '@/lib/sync/hooks';
import { ParentDialog } from '../pin/ParentDialog';
import { SettingsRow } from './SettingsRow';

export function SignOutButton() {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const { hasUnsentItems } = useSyncStatus();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <SettingsRow
        testID="sign-out"
        leading={<Icon icon={IconLogout} isDirectional />}
        title={t('account.signOut')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ParentDialog
          title={t('account.signOutTitle')}
          message={t('account.signOutMessage')}
          confirmLabel={t('account.signOut')}
          isLoading={signOut.isPending}
          onConfirm={signOut.mutate}
          onClose={() => setIsConfirming(false)}
        >
          {hasUnsentItems && <Notice tone="gold" message={t('account.unsentItems')} />}
        </ParentDialog>
      )}
    </>
  );
}

import IconDownload from '@tabler/icons-react-native/IconDownload';
import { useMutation } from '@tanstack/react-query';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { useTranslation } from '@/lib/hooks/use-translation';
import { usePlatform } from '@/lib/platform/adapters';

export function UpdateRequired() {
  const { t } = useTranslation();
  const { updateApp } = usePlatform();
  const { mutate, isIdle, isPending } = useMutation({ mutationFn: async () => updateApp?.() });
  return (
    <EmptyState
      testID="update-required"
      illustration="seedling"
      title={t('activity.updateRequired')}
      message={t(updateApp ? 'activity.updateHere' : 'activity.updateInStore')}
    >
      {/* A successful update restarts the app, so the mutation settles only without one. */}
      {!isIdle && !isPending && <Notice testID="update-failed" message={t('activity.updateFailed')} />}
      {updateApp && (
        <Button
          testID="update-app"
          icon={IconDownload}
          label={t('activity.update')}
          isLoading={isPending}
          onPress={() => mutate()}
        />
      )}
    </EmptyState>
  );
}

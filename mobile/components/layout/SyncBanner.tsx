import IconAlertTriangle from '@tabler/icons-react-native/IconAlertTriangle';
import IconDeviceMobileCheck from '@tabler/icons-react-native/IconDeviceMobileCheck';
import clsx from 'clsx';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { useTranslation } from '@/lib/hooks/use-translation';
import { useWidthClass } from '@/lib/hooks/use-width-class';
import { useSyncStatus } from '@/lib/sync/hooks';

/** Says where results are while the server is unreachable, and never claims a write that failed. */
export function SyncBanner() {
  const { t } = useTranslation();
  const isNarrow = useWidthClass() === 'narrow';
  const { isOnline, hasUnsentItems, hasUnsavedItems } = useSyncStatus();
  if (isOnline && !hasUnsentItems) return null;
  const color = hasUnsavedItems ? 'danger-text' : 'gold-text';
  return (
    <View
      testID={hasUnsavedItems ? 'unsaved-banner' : 'offline-banner'}
      role="status"
      className={clsx(
        'flex-row items-center justify-center gap-2 px-4 py-0.5',
        hasUnsavedItems ? 'bg-danger-background' : 'bg-gold-background',
      )}
    >
      <Icon icon={hasUnsavedItems ? IconAlertTriangle : IconDeviceMobileCheck} color={color} size={22} />
      <Text variant={isNarrow ? 'figure' : 'body'} color={color} className="shrink">
        {t(hasUnsavedItems ? 'common.notSaved' : 'common.savedOnDevice')}
      </Text>
    </View>
  );
}

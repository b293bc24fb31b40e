import IconAlertTriangle from '@tabler/icons-react-native/IconAlertTriangle';
import IconDeviceMobileCheck from '@tabler/icons-react-native/IconDeviceMobileCheck';
import IconWifiOff from '@tabler/icons-react-native/IconWifiOff';
import clsx from 'clsx';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { useTranslation } from '@/lib/hooks/use-translation';
import { useWidthClass } from '@/lib/hooks/use-width-class';
import { useSyncStatus } from '@/lib/sync/hooks';

const STATES = {
  saved: { icon: IconDeviceMobileCheck, messageKey: 'common.savedOnDevice' },
  unsaved: { icon: IconAlertTriangle, messageKey: 'common.notSaved' },
  disconnected: { icon: IconWifiOff, messageKey: 'common.noConnection' },
} as const;

/**
 * Says where results are while the server is unreachable. It claims no write that failed, and none
 * above forms that only the server can save.
 */
export function SyncBanner({ hasOnlineForms }: { hasOnlineForms: boolean }) {
  const { t } = useTranslation();
  const isNarrow = useWidthClass() === 'narrow';
  const { isOnline, hasUnsentItems, hasUnsavedItems } = useSyncStatus();
  if (isOnline && (!hasUnsentItems || (hasOnlineForms && !hasUnsavedItems))) return null;
  const { icon, messageKey } =
    STATES[hasUnsavedItems ? 'unsaved' : hasOnlineForms ? 'disconnected' : 'saved'];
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
      <Icon icon={icon} color={color} size={22} />
      <Text variant={isNarrow ? 'figure' : 'body'} color={color} className="shrink">
        {t(messageKey)}
      </Text>
    </View>
  );
}

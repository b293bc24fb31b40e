import IconAlertCircle from '@tabler/icons-react-native/IconAlertCircle';
import IconDeviceMobileCheck from '@tabler/icons-react-native/IconDeviceMobileCheck';
import IconDownload from '@tabler/icons-react-native/IconDownload';
import type { TablerIcon } from '@/components/ui/Icon';
import type { DownloadStatus } from '@/lib/offline/download-state';
import type { ColorName } from '@/lib/theme';

export const STATUS_ICONS: Record<DownloadStatus, { icon: TablerIcon; color: ColorName }> = {
  absent: { icon: IconDownload, color: 'muted' },
  downloading: { icon: IconDownload, color: 'accent-text' },
  failed: { icon: IconAlertCircle, color: 'danger-text' },
  downloaded: { icon: IconDeviceMobileCheck, color: 'success-text' },
};

import IconDownload from '@tabler/icons-react-native/IconDownload';
import IconRefresh from '@tabler/icons-react-native/IconRefresh';
import IconTrash from '@tabler/icons-react-native/IconTrash';
import IconX from '@tabler/icons-react-native/IconX';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useTranslation } from '@/lib/hooks/use-translation';
import { useDownloadActions, useDownloadSize } from '@/lib/offline/download-hooks';
import type { DownloadState } from '@/lib/offline/download-state';
import { useSyncStatus } from '@/lib/sync/hooks';
import { formatByteSize } from './format-byte-size';

interface DownloadSheetProps {
  title: string;
  lessonIds: readonly string[];
  state: DownloadState;
  /** Defaults to a download that stays until it is removed. */
  onStart?(): void;
  onClose(): void;
}

export function DownloadSheet({ title, lessonIds, state, onStart, onClose }: DownloadSheetProps) {
  const { t } = useTranslation();
  const { isOnline } = useSyncStatus();
  const { data: byteSize, isPending: isSizePending } = useDownloadSize(lessonIds);
  const { startDownload, cancelDownload, removeDownload } = useDownloadActions(lessonIds);
  const { status, percent, isRemovable, isMediaMissing } = state;
  const onlineFailure = isMediaMissing ? 'downloads.mediaMissing' : 'downloads.failed';

  return (
    <Sheet testID="download-sheet" title={title} onClose={onClose}>
      {isSizePending && <Text color="muted">{t('downloads.sizePending')}</Text>}
      {byteSize !== undefined && !isMediaMissing && (
        <Text testID="download-size" color="muted">
          {t('downloads.size', { size: formatByteSize(byteSize, t) })}
        </Text>
      )}
      {status === 'absent' && (
        <>
          <Text>{t('downloads.explanation')}</Text>
          {!isOnline && <Notice tone="gold" message={t('common.needsInternet')} />}
          <Button
            testID="download-start"
            icon={IconDownload}
            label={t('downloads.start')}
            onPress={onStart ?? startDownload}
          />
        </>
      )}
      {status === 'downloading' && (
        <>
          <Text testID="download-progress" variant="label">
            {t('downloads.progress', { percent })}
          </Text>
          <ProgressBar value={percent / 100} />
          <Button
            testID="download-cancel"
            variant="outline"
            icon={IconX}
            label={t('downloads.cancel')}
            onPress={cancelDownload}
          />
        </>
      )}
      {status === 'failed' && (
        <>
          <Notice message={t(isOnline ? onlineFailure : 'downloads.interrupted')} />
          <Button
            testID="download-retry"
            icon={IconRefresh}
            label={t('common.retry')}
            onPress={onStart ?? startDownload}
          />
        </>
      )}
      {status === 'downloaded' && (
        <Notice testID="download-complete" tone="success" message={t('downloads.complete')} />
      )}
      {isRemovable && status !== 'downloading' && (
        <Button
          testID="download-remove"
          variant="outline"
          icon={IconTrash}
          label={t('downloads.remove')}
          onPress={removeDownload}
        />
      )}
    </Sheet>
  );
}

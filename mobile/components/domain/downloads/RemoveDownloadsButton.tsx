import IconDownloadOff from '@tabler/icons-react-native/IconDownloadOff';
import { useState } from 'react';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Icon } from '@/components/ui/Icon';
import { useTranslation } from '@/lib/hooks/use-translation';
import { useStoredByteSize } from '@/lib/offline/download-hooks';
import { useServices } from '@/lib/services';
import { SettingsRow } from '../parent/account/SettingsRow';
import { formatByteSize } from './format-byte-size';

/** Also reaches the lessons that no Subject screen lists any more, such as those of a past grade. */
export function RemoveDownloadsButton() {
  const { t } = useTranslation();
  const { downloads } = useServices().lessonCache;
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const byteSize = useStoredByteSize();
  if (byteSize === undefined) return null;

  function removeAllLessons() {
    setIsDialogOpen(false);
    void downloads.removeLessons(() => true);
  }

  const size = formatByteSize(byteSize, t);
  return (
    <>
      <SettingsRow
        testID="remove-downloads"
        leading={<Icon icon={IconDownloadOff} />}
        title={t('downloads.removeAll')}
        subtitle={size}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <ConfirmDialog
          title={t('downloads.removeAll')}
          message={t('downloads.removeAllWarning', { size })}
          confirmLabel={t('downloads.remove')}
          onConfirm={removeAllLessons}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}

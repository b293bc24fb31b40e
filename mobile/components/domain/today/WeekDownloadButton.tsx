import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { useTranslation } from '@/lib/hooks/use-translation';
import { useDownloadState } from '@/lib/offline/download-hooks';
import { useServices } from '@/lib/services';
import { DownloadSheet } from '../downloads/DownloadSheet';
import { STATUS_ICONS } from '../downloads/status-icons';

export function WeekDownloadButton({ lessonIds }: { lessonIds: string[] }) {
  const { t } = useTranslation();
  const { index, downloads } = useServices().lessonCache;
  // Fixed when the sheet opens, so that its size is that of the transfer and its progress never jumps.
  const [sheetLessonIds, setSheetLessonIds] = useState<string[]>();
  const state = useDownloadState(sheetLessonIds ?? lessonIds);
  if (!state || lessonIds.length === 0) return null;

  function openSheet() {
    const missingIds = lessonIds.filter(
      (id) => !(index.findEntry(id)?.isPinned && index.findEntry(id)?.isComplete),
    );
    setSheetLessonIds(missingIds.length > 0 ? missingIds : lessonIds);
  }

  return (
    <>
      <Button
        testID="download-week"
        variant="outline"
        isPill
        icon={STATUS_ICONS[state.status].icon}
        label={t(`today.download.${state.status}`, { percent: state.percent })}
        onPress={openSheet}
      />
      {sheetLessonIds && (
        <DownloadSheet
          title={t('today.downloadTitle')}
          lessonIds={sheetLessonIds}
          state={state}
          onStart={() => void downloads.downloadWeek([...new Set([...lessonIds, ...sheetLessonIds])])}
          onClose={() => setSheetLessonIds(undefined)}
        />
      )}
    </>
  );
}

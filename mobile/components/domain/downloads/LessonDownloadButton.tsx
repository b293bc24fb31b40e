import type { Lesson } from '@sunbula/core';
import { useState } from 'react';
import { Icon } from '@/components/ui/Icon';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { Touchable } from '@/components/ui/Touchable';
import { useTranslation } from '@/lib/hooks/use-translation';
import { useDownloadState } from '@/lib/offline/download-hooks';
import { DownloadSheet } from './DownloadSheet';
import { STATUS_ICONS } from './status-icons';

export function LessonDownloadButton({ lesson: { id, title } }: { lesson: Lesson }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const state = useDownloadState([id]);
  if (!state) return null;

  const { status, percent } = state;
  const icon = <Icon {...STATUS_ICONS[status]} size={24} />;
  return (
    <>
      <Touchable
        testID={`download-lesson-${id}`}
        aria-label={t(`downloads.lesson.${status}`, { title, percent })}
        onPress={() => setIsSheetOpen(true)}
        className="min-h-touch min-w-touch items-center justify-center self-stretch rounded-xl"
      >
        {status === 'downloading' ? (
          <ProgressRing value={percent / 100} size={44}>
            {icon}
          </ProgressRing>
        ) : (
          icon
        )}
      </Touchable>
      {isSheetOpen && (
        <DownloadSheet title={title} lessonIds={[id]} state={state} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}

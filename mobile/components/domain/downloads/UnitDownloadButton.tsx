import type { Lesson } from '@sunbula/core';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { useTranslation } from '@/lib/hooks/use-translation';
import { useWidthClass } from '@/lib/hooks/use-width-class';
import { useDownloadState } from '@/lib/offline/download-hooks';
import { DownloadSheet } from './DownloadSheet';
import { STATUS_ICONS } from './status-icons';

/** Includes the unit's locked lessons, because a pupil can unlock them offline. */
export function UnitDownloadButton({ lessons }: { lessons: readonly Lesson[] }) {
  const { t } = useTranslation();
  const hasLabel = useWidthClass() === 'regular';
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const lessonIds = lessons.map(({ id }) => id);
  const state = useDownloadState(lessonIds);
  if (!state || !lessons[0]) return null;

  const { semester, unit, unitTitle } = lessons[0];
  const buttonProps = {
    testID: `download-unit-${semester}-${unit}`,
    icon: STATUS_ICONS[state.status].icon,
    label: t(`downloads.unit.${state.status}`, { percent: state.percent }),
    onPress: () => setIsSheetOpen(true),
  };
  return (
    <>
      {hasLabel ? <Button {...buttonProps} variant="outline" isPill /> : <IconButton {...buttonProps} />}
      {isSheetOpen && (
        <DownloadSheet
          title={unitTitle ?? t('home.unit', { value: unit })}
          lessonIds={lessonIds}
          state={state}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

import type { Step } from '@sunbula/core';
import IconMessageReport from '@tabler/icons-react-native/IconMessageReport';
import { useState } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { pauseAudio } from '@/lib/audio/audio-focus';
import { useTranslation } from '@/lib/hooks/use-translation';
import { useLessonSession } from '@/lib/lesson/hooks';
import { selectDisplayedStep } from '@/lib/lesson/session-state';
import { ReportSheet } from './ReportSheet';

/** Reports the step that the player displays. */
export function StepReportButton() {
  const { t } = useTranslation();
  const { childId, store } = useLessonSession();
  const [step, setStep] = useState<Step>();

  function openSheet() {
    pauseAudio();
    setStep(selectDisplayedStep(store.getState()));
  }

  return (
    <>
      <IconButton
        testID="report-step"
        variant="quiet"
        icon={IconMessageReport}
        label={t('report.title')}
        onPress={openSheet}
        // The transparent edges of the target fill the header's gaps.
        className="-mx-3"
      />
      {step && <ReportSheet childId={childId} step={step} onClose={() => setStep(undefined)} />}
    </>
  );
}

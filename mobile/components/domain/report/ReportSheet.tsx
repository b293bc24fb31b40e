import { REPORT_REASONS, type ReportReason, type Step } from '@sunbula/core';
import IconBook from '@tabler/icons-react-native/IconBook';
import IconCircleX from '@tabler/icons-react-native/IconCircleX';
import IconPencil from '@tabler/icons-react-native/IconPencil';
import IconPhoto from '@tabler/icons-react-native/IconPhoto';
import IconVolume from '@tabler/icons-react-native/IconVolume';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Icon, type TablerIcon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useTranslation } from '@/lib/hooks/use-translation';
import { useRecorder } from '@/lib/sync/hooks';

const REASON_ICONS: Record<ReportReason, TablerIcon> = {
  answer: IconCircleX,
  text: IconPencil,
  audio: IconVolume,
  picture: IconPhoto,
  textbook: IconBook,
};

interface ReportSheetProps {
  childId: string;
  step: Step;
  isFromParent?: boolean;
  onClose(): void;
}

export function ReportSheet({ childId, step, isFromParent, onClose }: ReportSheetProps) {
  const { t } = useTranslation();
  const recorder = useRecorder();
  const [isRecorded, setIsRecorded] = useState(false);

  function recordReport(reason: ReportReason) {
    const revision = step.kind === 'question' ? step.revision : undefined;
    const reportedAt = new Date().toISOString();
    recorder.recordReport({ childId, stepId: step.id, reason, isFromParent, revision, reportedAt });
    setIsRecorded(true);
  }

  return (
    <Sheet testID="report-sheet" title={t('report.title')} onClose={onClose}>
      {isRecorded ? (
        <>
          <Notice testID="report-thanks" tone="success" message={t('report.thanks')} />
          <Button testID="report-done" label={t('common.back')} onPress={onClose} />
        </>
      ) : (
        REPORT_REASONS.map((reason) => (
          <Touchable
            key={reason}
            testID={`report-reason-${reason}`}
            onPress={() => recordReport(reason)}
            className="min-h-touch flex-row items-center gap-3 rounded-lg border border-border px-3 py-1"
          >
            <Icon icon={REASON_ICONS[reason]} color="primary-text" />
            <Text className="flex-1">{t(`report.reasons.${reason}`)}</Text>
          </Touchable>
        ))
      )}
    </Sheet>
  );
}

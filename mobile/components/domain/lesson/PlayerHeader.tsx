import IconX from '@tabler/icons-react-native/IconX';
import { memo, useDeferredValue } from 'react';
import { useWindowDimensions } from 'react-native';
import { StepReportButton } from '@/components/domain/report/StepReportButton';
import { TextbookButton, useHasTextbookPage } from '@/components/domain/textbook/TextbookButton';
import { Column } from '@/components/layout/Column';
import { IconButton } from '@/components/ui/IconButton';
import { View } from '@/components/ui/View';
import { useIsLowWindow } from '@/lib/hooks/use-is-low-window';
import { useTranslation } from '@/lib/hooks/use-translation';
import { useSessionState, useSessionSteps } from '@/lib/lesson/hooks';
import { useWidthClass } from '@/lib/hooks/use-width-class';

/** A longer lesson gets a continuous bar, because its segments would be too narrow to see. */
const MAX_SEGMENT_COUNT = 16;
/** In a narrower window, the textbook button's label would leave no room for the bar. */
const MIN_LABELLED_WIDTH = 360;

const SegmentDividers = memo(function SegmentDividers({ segmentCount }: { segmentCount: number }) {
  return (
    <View className="absolute inset-0 flex-row justify-evenly">
      {Array.from({ length: segmentCount - 1 }, (_, index) => (
        <View key={index} className="-mx-0.5 w-1 bg-background" />
      ))}
    </View>
  );
});

const ProgressTrack = memo(function ProgressTrack({ current, total }: { current: number; total: number }) {
  const { t } = useTranslation();
  return (
    <View
      testID="player-progress"
      accessible
      role="progressbar"
      aria-label={t('player.progress', { current, total })}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={current}
      className="h-3 flex-1 overflow-hidden rounded-full bg-border"
    >
      <View className="h-3 bg-accent-text" style={{ width: `${(current / total) * 100}%` }} />
      {total <= MAX_SEGMENT_COUNT && <SegmentDividers segmentCount={total} />}
    </View>
  );
});

/** Renders after the step that it reports. */
function StepProgress() {
  const current = useDeferredValue(useSessionState(({ stepIndex }) => stepIndex + 1));
  return <ProgressTrack current={current} total={useSessionSteps().length} />;
}

export function PlayerHeader({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const hasTextbookPage = useHasTextbookPage();
  const { width } = useWindowDimensions();
  const isLowWindow = useIsLowWindow();
  const isNarrow = useWidthClass() === 'narrow' || isLowWindow || width < MIN_LABELLED_WIDTH;
  return (
    <Column className="flex-row items-center gap-3 py-2">
      <IconButton testID="player-close" icon={IconX} label={t('player.leave')} onPress={onClose} />
      <StepProgress />
      <StepReportButton />
      {hasTextbookPage && (
        <TextbookButton testID="textbook-button" isPill isIconOnly={isNarrow} label={t('textbook.open')} />
      )}
    </Column>
  );
}

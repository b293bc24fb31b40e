import { memo, useState } from 'react';
import { Platform, type ViewProps } from 'react-native';
import { useStore } from 'zustand';
import { DragTrack } from '@/components/ui/DragTrack';
import { View } from '@/components/ui/View';
import { useDirection } from '@/lib/hooks/use-direction';
import { useTranslation } from '@/lib/hooks/use-translation';
import { useReader } from '@/lib/listening/hooks';

const SEEK_STEP_MS = 5000;
/** About one per point of a phone's track, so that an invisible movement causes no render. */
const TRACK_STEP_COUNT = 400;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

function Track({ durationMs, dragPositionMs }: { durationMs: number; dragPositionMs?: number }) {
  const ratio = useStore(useReader().positionStore, (positionMs) => {
    const exactRatio = durationMs > 0 ? Math.min(1, (dragPositionMs ?? positionMs) / durationMs) : 0;
    return Math.round(exactRatio * TRACK_STEP_COUNT) / TRACK_STEP_COUNT;
  });
  return (
    <View className="pointer-events-none h-2.5 flex-row rounded-full bg-border">
      <View className="h-2.5 rounded-full bg-accent-text" style={{ width: `${ratio * 100}%` }} />
      {durationMs > 0 && (
        <View className="-mx-3 h-6 w-6 self-center rounded-full border-2 border-card bg-accent-text" />
      )}
    </View>
  );
}

/** Fills in the text's reading direction. A tap or drag seeks on release. */
export const SeekBar = memo(function SeekBar({ testID }: { testID?: string }) {
  const { t } = useTranslation();
  const reader = useReader();
  const isRightToLeft = useDirection() === 'rtl';
  const durationMs = useStore(reader.playback.store, (state) => state.durationMs) || reader.timedDurationMs;
  const duration = Math.round(durationMs / 1000);
  const position = useStore(reader.positionStore, (positionMs) => Math.round(positionMs / 1000));
  const [dragPositionMs, setDragPositionMs] = useState<number>();

  const clampPosition = (positionMs: number) => Math.round(Math.min(Math.max(positionMs, 0), durationMs));

  function handlePoint(ratio: number, isFinal: boolean) {
    const positionMs = clampPosition((isRightToLeft ? 1 - ratio : ratio) * durationMs);
    if (isFinal && durationMs > 0) reader.seek(positionMs);
    setDragPositionMs(isFinal ? undefined : positionMs);
  }

  function seekByStep(isForward: boolean) {
    reader.seek(clampPosition(reader.positionStore.getState() + (isForward ? SEEK_STEP_MS : -SEEK_STEP_MS)));
  }

  function handleKeyDown({ key }: { key: string }) {
    if (key.startsWith('Arrow'))
      seekByStep(key === 'ArrowUp' || key === (isRightToLeft ? 'ArrowLeft' : 'ArrowRight'));
  }

  const nativeProps: ViewProps = {
    accessibilityRole: 'adjustable',
    accessibilityActions: ADJUST_ACTIONS,
    onAccessibilityAction: ({ nativeEvent }) => seekByStep(nativeEvent.actionName === 'increment'),
  };
  return (
    <DragTrack
      {...(Platform.OS === 'web' ? { role: 'slider', tabIndex: 0, onKeyDown: handleKeyDown } : nativeProps)}
      testID={testID}
      accessible
      axis="x"
      aria-label={t('listening.position')}
      aria-disabled={durationMs === 0}
      aria-valuemin={0}
      aria-valuemax={duration}
      aria-valuenow={position}
      aria-valuetext={t('listening.positionValue', { position, duration })}
      className="h-touch justify-center web:cursor-pointer"
      onPoint={handlePoint}
      onCancel={() => setDragPositionMs(undefined)}
    >
      <Track durationMs={durationMs} dragPositionMs={dragPositionMs} />
    </DragTrack>
  );
});

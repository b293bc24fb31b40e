import IconPlayerPauseFilled from '@tabler/icons-react-native/IconPlayerPauseFilled';
import IconPlayerPlayFilled from '@tabler/icons-react-native/IconPlayerPlayFilled';
import IconRepeat from '@tabler/icons-react-native/IconRepeat';
import { useEffect, useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { Column } from '@/components/layout/Column';
import { IconButton } from '@/components/ui/IconButton';
import { Illustration } from '@/components/ui/Illustration';
import { KeepAwake } from '@/components/ui/KeepAwake';
import { View } from '@/components/ui/View';
import { usePlaybackStatus } from '@/lib/audio/hooks';
import { isRunning } from '@/lib/audio/playback';
import { useThemeColors } from '@/lib/hooks/use-theme-colors';
import { useTranslation } from '@/lib/hooks/use-translation';
import { useReader, useReaderState } from '@/lib/listening/hooks';
import { SeekBar } from './SeekBar';
import { ToggleButton } from './ToggleButton';

/** A cached clip starts sooner than this, so it never shows the indicator. */
const INDICATOR_DELAY_MS = 700;

function BufferingIndicator() {
  const colors = useThemeColors();
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), INDICATOR_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  if (!isVisible) return null;
  return (
    <View
      testID="listening-buffering"
      aria-hidden
      className="pointer-events-none absolute inset-0 justify-center rounded-full bg-accent"
    >
      <ActivityIndicator size="large" color={colors.white} />
    </View>
  );
}

export function TransportControls({ isActive }: { isActive: boolean }) {
  const { t } = useTranslation();
  const reader = useReader();
  const status = usePlaybackStatus(reader.playback);
  const isSlow = useReaderState((state) => state.isSlow);
  const isDisabled = !reader.step.mediaUrl;
  const getTestId = (name: string) => (isActive ? `listening-${name}` : undefined);

  return (
    <View className="rounded-t-2xl border-t border-border bg-card low:rounded-2xl low:border low:pb-3">
      {isRunning(status) && <KeepAwake />}
      <Column>
        <View className="-mb-2 px-3">
          <SeekBar testID={getTestId('seek')} />
        </View>
        <View className="flex-row items-center justify-center gap-6 low:gap-2">
          <IconButton
            testID={getTestId('repeat')}
            icon={IconRepeat}
            label={t(reader.timedDurationMs > 0 ? 'listening.repeatSentence' : 'player.replay')}
            disabled={isDisabled}
            onPress={reader.repeatSentence}
          />
          <View>
            <IconButton
              testID={getTestId('play')}
              variant="accent"
              icon={isRunning(status) ? IconPlayerPauseFilled : IconPlayerPlayFilled}
              label={t(isRunning(status) ? 'player.pause' : 'player.listen')}
              disabled={isDisabled}
              onPress={reader.togglePlayback}
              className="h-18 w-18"
            />
            {status === 'loading' && <BufferingIndicator />}
          </View>
          <ToggleButton
            testID={getTestId('slow')}
            label={t('listening.slowSpeed')}
            isOn={isSlow}
            disabled={isDisabled}
            onPress={reader.toggleSpeed}
          >
            <Illustration name="turtle" size={32} />
          </ToggleButton>
        </View>
      </Column>
    </View>
  );
}

import IconPlayerPauseFilled from '@tabler/icons-react-native/IconPlayerPauseFilled';
import IconVolume from '@tabler/icons-react-native/IconVolume';
import IconVolumeOff from '@tabler/icons-react-native/IconVolumeOff';
import { IconButton, type IconButtonProps } from '@/components/ui/IconButton';
import { usePlaybackStatus } from '@/lib/audio/hooks';
import { isRunning, type Playback } from '@/lib/audio/playback';
import { useTranslation } from '@/lib/hooks/use-translation';

/** Plays a short clip from its start, or stops it. */
export function SpeakerButton({
  playback,
  label,
  ...props
}: Partial<IconButtonProps> & { playback: Playback }) {
  const { t } = useTranslation();
  const status = usePlaybackStatus(playback);
  const isPlaying = isRunning(status);
  const idleIcon = status === 'failed' ? IconVolumeOff : IconVolume;
  return (
    <IconButton
      variant="accent"
      {...props}
      icon={isPlaying ? IconPlayerPauseFilled : idleIcon}
      label={isPlaying ? t('player.pause') : (label ?? t('player.listen'))}
      onPress={() => (isPlaying ? playback.pause() : playback.play({ fromMs: 0 }))}
    />
  );
}

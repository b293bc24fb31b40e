import IconPlayerStopFilled from '@tabler/icons-react-native/IconPlayerStopFilled';
import IconVolume from '@tabler/icons-react-native/IconVolume';
import IconVolumeOff from '@tabler/icons-react-native/IconVolumeOff';
import type { ReactNode } from 'react';
import { IconButton, type IconButtonProps } from '@/components/ui/IconButton';
import { useReadAloud } from '@/lib/audio/read-aloud';
import { useDirection } from '@/lib/hooks/use-direction';
import { useTranslation } from '@/lib/hooks/use-translation';

interface ReadAloudButtonProps extends Partial<IconButtonProps> {
  text: string;
  /** Shown on a device without a voice for `text`. */
  fallback?: ReactNode;
}

/** Reads a text that has no clip. */
export function ReadAloudButton({ text, fallback, ...props }: ReadAloudButtonProps) {
  const { t } = useTranslation();
  const reading = useReadAloud(text, useDirection() === 'rtl' ? 'ar' : 'en');
  if (!reading) return fallback;
  const idleIcon = reading.hasFailed ? IconVolumeOff : IconVolume;
  return (
    <IconButton
      {...props}
      icon={reading.isReading ? IconPlayerStopFilled : idleIcon}
      label={t(reading.isReading ? 'speech.stop' : 'speech.readAloud')}
      onPress={reading.toggleReading}
    />
  );
}

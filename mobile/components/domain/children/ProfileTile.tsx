import clsx from 'clsx';
import type { ReactNode } from 'react';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { View } from '@/components/ui/View';
import { useDrawingScale } from '@/lib/hooks/use-drawing-scale';
import { useThemeColors } from '@/lib/hooks/use-theme-colors';
import { mixColors } from '@/lib/theme';

const PICTURE_SIZE_RATIO = 0.68;

interface ProfileTileProps {
  testID: string;
  title: string;
  subtitle?: string;
  /** Only a child's tile has a colour, and a larger picture. */
  color?: string;
  renderPicture(size: number): ReactNode;
  onPress(): void;
}

export function ProfileTile({ title, subtitle, color, renderPicture, ...props }: ProfileTileProps) {
  const colors = useThemeColors();
  const scale = useDrawingScale();
  const size = (color ? 116 : 80) * scale;
  const backgroundColor = color ? mixColors(color, colors.white, 0.45) : colors['success-background'];
  return (
    <Touchable
      {...props}
      className={clsx('grow items-center rounded-xl border-b-4 bg-card px-2', scale > 1 ? 'py-8' : 'py-4')}
      style={{ borderColor: color ?? colors.border }}
    >
      <View
        className="mb-2 items-center justify-center rounded-full"
        style={{ width: size, height: size, backgroundColor }}
      >
        {renderPicture(size * PICTURE_SIZE_RATIO)}
      </View>
      <Text variant={scale > 1 ? 'title' : 'heading'} isCentered className="self-stretch">
        {title}
      </Text>
      {subtitle ? (
        <Text color="muted" isCentered className="self-stretch">
          {subtitle}
        </Text>
      ) : null}
    </Touchable>
  );
}

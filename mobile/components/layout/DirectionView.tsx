import type { TextDirection } from '@sunbula/core';
import { Platform } from 'react-native';
import { View, type ViewProps } from '@/components/ui/View';
import { DirectionContext } from '@/lib/hooks/use-direction';

/**
 * Sets the layout direction of its subtree. The native root always stays left to right, so the
 * direction never depends on the phone's language or on a restart.
 */
export function DirectionView({ direction, ...props }: ViewProps & { direction: TextDirection }) {
  const directionProps = Platform.OS === 'web' ? { dir: direction } : { style: [{ direction }, props.style] };
  return (
    <DirectionContext value={direction}>
      <View {...props} {...directionProps} />
    </DirectionContext>
  );
}

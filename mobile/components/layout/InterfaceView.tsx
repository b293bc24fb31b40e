import type { ViewProps } from '@/components/ui/View';
import { DirectionView } from './DirectionView';
import { useInterfaceDirection } from '@/lib/store/preferences';

/** Restores the interface's direction inside a step, which is laid out in its text's direction. */
export function InterfaceView(props: ViewProps) {
  return <DirectionView {...props} direction={useInterfaceDirection()} />;
}

import type { ViewProps } from 'react-native';
import { DirectionView } from './DirectionView';
import { getLanguageDirection } from '@/lib/hooks/use-direction';
import { useLanguage } from '@/lib/store/preferences';

/** Restores the interface's direction inside a step, which is laid out in its text's direction. */
export function InterfaceView(props: ViewProps) {
  return <DirectionView {...props} direction={getLanguageDirection(useLanguage())} />;
}

import type { PropsWithChildren } from 'react';
import { Modal, Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { DirectionView } from '@/components/layout/DirectionView';
import { ThemeScope } from '@/components/layout/ThemeScope';
import { useBackHandler } from '@/lib/hooks/use-back-handler';
import { useThemeColors } from '@/lib/hooks/use-theme-colors';
import { useInterfaceDirection } from '@/lib/store/preferences';

interface OverlayProps extends PropsWithChildren {
  label: string;
  onClose(): void;
  isAnimated?: boolean;
}

/**
 * A modal layer, open while mounted. It traps focus and closes on Back and Escape. A modal is a
 * separate native window or DOM subtree, so it repeats the gesture root, insets, theme and direction.
 */
export function Overlay({ label, onClose, isAnimated, children }: OverlayProps) {
  const colors = useThemeColors();
  const direction = useInterfaceDirection();
  const isReducedMotion = useReducedMotion();
  useBackHandler(() => {
    onClose();
    return true;
  });
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      // react-native-web ignores Escape and traps no focus until a modal's animation ends.
      animationType={isAnimated && !isReducedMotion && Platform.OS !== 'web' ? 'fade' : 'none'}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <ThemeScope colors={colors}>
            <DirectionView direction={direction} className="flex-1">
              {children}
            </DirectionView>
          </ThemeScope>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </Modal>
  );
}

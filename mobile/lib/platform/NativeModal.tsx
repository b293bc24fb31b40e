import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { ModalProps } from './adapters';

/** A modal is a separate native window, so it repeats the gesture root and the insets. */
export function NativeModal({ label, isOpen, isAnimated, onClose, children }: ModalProps) {
  const isReducedMotion = useReducedMotion();
  return (
    <Modal
      visible={isOpen}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      animationType={isAnimated && !isReducedMotion ? 'fade' : 'none'}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView>
        <SafeAreaProvider>{children}</SafeAreaProvider>
      </GestureHandlerRootView>
    </Modal>
  );
}

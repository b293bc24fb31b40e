import { DirectionView } from '@/components/layout/DirectionView';
import { ThemeScope } from '@/components/layout/ThemeScope';
import { useBackHandler } from '@/lib/hooks/use-back-handler';
import { useThemeColors } from '@/lib/hooks/use-theme-colors';
import { usePlatform, type ModalProps } from '@/lib/platform/adapters';
import { useInterfaceDirection } from '@/lib/store/preferences';

type OverlayProps = Omit<ModalProps, 'isOpen'> & { isOpen?: boolean };

/**
 * A modal layer that traps focus and closes on Back and Escape. It is a separate native window or DOM
 * subtree, so it repeats the theme and the direction.
 */
export function Overlay({ isOpen = true, children, ...props }: OverlayProps) {
  const { Modal } = usePlatform();
  const colors = useThemeColors();
  const direction = useInterfaceDirection();
  useBackHandler(() => {
    if (isOpen) props.onClose();
    return isOpen;
  });
  return (
    <Modal {...props} isOpen={isOpen}>
      <ThemeScope colors={colors}>
        <DirectionView direction={direction} className="flex-1">
          {children}
        </DirectionView>
      </ThemeScope>
    </Modal>
  );
}

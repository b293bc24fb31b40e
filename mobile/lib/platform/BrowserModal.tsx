import clsx from 'clsx';
import { createFocusTrap } from 'focus-trap';
import { useEffect, useRef } from 'react';
import { createPortal } from 'react-dom';
import { useStableCallback } from '@/lib/hooks/use-stable-callback';
import type { ModalProps } from './adapters';

/** focus-trap would also select an input's text, which the next keystroke then replaces. */
function restoreFocus(element: HTMLElement | SVGElement): false {
  element.focus({ preventScroll: true });
  return false;
}

/** Unlike react-native-web's modal, it lays out its content invisibly before it opens. */
export function BrowserModal({ label, isOpen, onClose, children }: ModalProps) {
  const dialogRef = useRef<HTMLDivElement>(null);
  // The trap stays active, because `onClose` may ask for confirmation instead of closing.
  const handleEscape = useStableCallback(() => {
    onClose();
    return false;
  });

  useEffect(() => {
    const dialog = dialogRef.current;
    if (!isOpen || !dialog) return;
    const trap = createFocusTrap(dialog, {
      escapeDeactivates: handleEscape,
      fallbackFocus: dialog,
      preventScroll: true,
      setReturnFocus: restoreFocus,
      // No modal contains a hidden control, and the check would force a layout.
      tabbableOptions: { displayCheck: 'none' },
    }).activate();
    return () => void trap.deactivate();
  }, [isOpen, handleEscape]);

  return createPortal(
    <div
      ref={dialogRef}
      role="dialog"
      aria-modal
      aria-label={label}
      tabIndex={-1}
      className={clsx('fixed inset-0 flex flex-col outline-none', !isOpen && 'invisible')}
    >
      {children}
    </div>,
    document.body,
  );
}

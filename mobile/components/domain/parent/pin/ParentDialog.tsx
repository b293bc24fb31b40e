import { ConfirmDialog, type ConfirmDialogProps } from '@/components/ui/ConfirmDialog';
import { useParentAccess } from '@/lib/pin/use-parent-access';

/** A dialog is a separate window that `PinGate` cannot hide, so it is absent while the area is locked. */
export function ParentDialog(props: ConfirmDialogProps) {
  return useParentAccess().isUnlocked ? <ConfirmDialog {...props} /> : null;
}

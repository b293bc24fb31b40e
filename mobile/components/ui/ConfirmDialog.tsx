import type { PropsWithChildren } from 'react';
import { useTranslation } from '@/lib/hooks/use-translation';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

export interface ConfirmDialogProps extends PropsWithChildren {
  title: string;
  message: string;
  confirmLabel: string;
  isLoading?: boolean;
  onConfirm(): void;
  onClose(): void;
}

/** Asks before a destructive action, and stays open while `isLoading` so that a failure is seen. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  isLoading,
  onConfirm,
  onClose,
  children,
}: ConfirmDialogProps) {
  const { t } = useTranslation();
  function closeDialog() {
    if (!isLoading) onClose();
  }
  return (
    <Sheet testID="confirm-dialog" title={title} onClose={closeDialog}>
      <Text>{message}</Text>
      {children}
      <Button
        testID="dialog-confirm"
        variant="danger"
        label={confirmLabel}
        isLoading={isLoading}
        onPress={() => onConfirm()}
      />
      <Button testID="dialog-cancel" variant="outline" label={t('common.cancel')} onPress={closeDialog} />
    </Sheet>
  );
}

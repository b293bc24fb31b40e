import { useMutation } from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';
import { playHaptic } from '../haptics';
import { useServices } from '../services/context';
import { comparePin } from './pin-hash';
import type { LockStatus } from './pin-lock';

const COUNTDOWN_INTERVAL_MS = 1000;

/** Verifies entered PINs and follows the lock. `status` is undefined until it is read from storage. */
export function usePinEntry(familyId: string, pinHash: string, onCorrectPin: () => void) {
  const { pinLock } = useServices();
  const [status, setStatus] = useState<LockStatus>();
  const refreshStatus = useCallback(() => pinLock.readStatus(familyId).then(setStatus), [pinLock, familyId]);
  const isLocked = Boolean(status?.remainingLockMs);

  useEffect(() => {
    void refreshStatus();
    if (!isLocked) return;
    const interval = setInterval(refreshStatus, COUNTDOWN_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [refreshStatus, isLocked]);

  const { mutate, isPending, error } = useMutation({
    mutationFn: (pin: string) => pinLock.runAttempt(familyId, () => comparePin(pin, pinHash)),
    onSuccess: (isCorrect) => (isCorrect ? onCorrectPin() : playHaptic('incorrect')),
    onSettled: refreshStatus,
  });
  return { status, submitPin: mutate, isVerifying: isPending, error };
}

import { useEffect, useMemo, useState, type PropsWithChildren } from 'react';
import { AppState } from 'react-native';
import { ParentAccessContext } from '@/lib/pin/use-parent-access';
import { useFamilyRefresh } from '@/lib/queries/family';

/** Holds the unlocked state in memory only: unmounting and backgrounding both end it. */
export function ParentAccessProvider({ children }: PropsWithChildren) {
  const [isUnlocked, setIsUnlocked] = useState(false);
  useFamilyRefresh();

  useEffect(() => {
    // iOS also reports `inactive` for its password autofill, which must not lock the form being filled.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') setIsUnlocked(false);
    });
    return () => subscription.remove();
  }, []);

  const access = useMemo(
    // A verification can finish after the app has left the foreground.
    () => ({ isUnlocked, unlockArea: () => setIsUnlocked(AppState.currentState !== 'background') }),
    [isUnlocked],
  );
  return <ParentAccessContext value={access}>{children}</ParentAccessContext>;
}

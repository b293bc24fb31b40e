import { useIsFocused } from '@react-navigation/native';
import { useState, type PropsWithChildren } from 'react';
import { View } from '@/components/ui/View';
import { useParentAccess } from '@/lib/pin/use-parent-access';
import { PinPrompt } from './PinPrompt';

/** Shows a screen once the area is unlocked. Locking again hides it without unmounting its forms. */
export function PinGate({ isEnabled = true, children }: PropsWithChildren<{ isEnabled?: boolean }>) {
  const isOpen = useParentAccess().isUnlocked || !isEnabled;
  const isFocused = useIsFocused();
  const [hasOpened, setHasOpened] = useState(isOpen);
  if (isOpen && !hasOpened) setHasOpened(true);

  return (
    <>
      {hasOpened && <View style={{ flex: 1, display: isOpen ? 'flex' : 'none' }}>{children}</View>}
      {!isOpen && isFocused && <PinPrompt />}
    </>
  );
}

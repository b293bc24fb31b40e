import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Speaks `message` in TalkBack and VoiceOver. In the browser, `role="alert"` has this effect. */
export function useAnnouncement(message: string): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}

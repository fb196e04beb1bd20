import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Reads `message` aloud to a screen reader whenever it changes. */
export function useAnnouncement(message: string | null | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}

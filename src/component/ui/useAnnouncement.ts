import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Speaks a new message on the phone. Browsers need an `alert` or `status` role instead. */
export function useAnnouncement(message: string | null | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}

import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Announces `message` whenever it changes. On iOS it is queued after the current
 * speech. Feedback on user input calls `announceForAccessibility`, which interrupts.
 */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (!message) return;
    AccessibilityInfo.announceForAccessibilityWithOptions(message, {
      queue: true,
    });
  }, [message]);
}

import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Longer than a screen transition, whose focus change would interrupt the announcement. */
const ANNOUNCEMENT_DELAY_MS = 600;

/** Has the screen reader speak `message` after the component appears. */
export function useAnnouncement(message: string): void {
  useEffect(() => {
    const timeoutId = setTimeout(
      () => AccessibilityInfo.announceForAccessibility(message),
      ANNOUNCEMENT_DELAY_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [message]);
}

import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** On a phone, `aria-live` works only on a View, and on iOS not at all. */
export function useAnnouncement(text) {
  useEffect(() => {
    if (text) {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text]);
}

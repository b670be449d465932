import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Browsers speak an alert or a status as it changes. A phone's screen reader has to be told. */
export function useAnnouncement(words: string | null | undefined): void {
  useEffect(() => {
    if (words) AccessibilityInfo.announceForAccessibility(words);
  }, [words]);
}

import { useIsFocused } from 'expo-router';
import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Announces each change of `text` while the screen is focused. Native Text ignores `aria-live`. */
export function useChangeAnnouncement(text: string): void {
  const isFocused = useIsFocused();
  const previousText = useRef(text);
  useEffect(() => {
    if (isFocused && text !== previousText.current)
      AccessibilityInfo.announceForAccessibility(text);
    previousText.current = text;
  }, [isFocused, text]);
}

import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

/** Has a screen reader announce `text` whenever it changes. */
export function useAnnouncement(text: string | null) {
  useEffect(() => {
    if (text) {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text]);
}

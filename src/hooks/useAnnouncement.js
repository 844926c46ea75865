import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Has a phone's screen reader speak `text` when it changes on the screen in front, and at first if `isNews`.
 * The web follows `aria-live` instead, which a phone's Text ignores.
 */
export default function useAnnouncement(text, isNews = false) {
  const navigation = useContext(NavigationContext);
  const last = useRef(isNews ? null : text);
  useEffect(() => {
    if (text && text !== last.current && navigation?.isFocused() !== false) {
      AccessibilityInfo.announceForAccessibilityWithOptions?.(text, { queue: true });
    }
    last.current = text;
  }, [text, navigation]);
}

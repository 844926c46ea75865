import { useEffect, useRef } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Has VoiceOver speak `text` when it changes. Android and the web follow `aria-live`, which iOS lacks. */
export default function useAnnouncement(text) {
  const last = useRef(text);
  useEffect(() => {
    if (Platform.OS === 'ios' && text && text !== last.current) {
      AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
    }
    last.current = text;
  }, [text]);
}

import { AccessibilityInfo, Platform } from 'react-native';

/** Moves the keyboard's focus to a view on the web, and a screen reader's on a phone. */
export function takeFocus(view) {
  if (Platform.OS === 'web') view?.focus();
  else if (view) AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
}

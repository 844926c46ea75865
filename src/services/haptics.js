import * as Haptics from 'expo-haptics';

const PATTERNS = {
  tap: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  thud: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy),
  pulse: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
};

/** Runs the library's code now, rather than in the first tick. */
export const preloadHaptics = () => Haptics.ImpactFeedbackStyle;

export const playHaptic = (id) => PATTERNS[id]();

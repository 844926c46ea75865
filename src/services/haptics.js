import * as Haptics from 'expo-haptics';

const PATTERNS = {
  tap: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  thud: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy),
  pulse: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
};

export const playHaptic = (id) => PATTERNS[id]();

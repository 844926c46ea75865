import * as Notifications from 'expo-notifications';
import { ALERT_STYLES } from '../checklists/fences';
import { capitalised } from '../utils/wording';

const soundFile = (style) => `alert_${style}.wav`;
const channelOf = (style) => `leaving-${style}-vibrating`;

// iOS counts the app as in the foreground while it is merely inactive, and would drop the notification.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

// On Android a channel's sound and vibration are fixed for good, so each style has its own.
function createChannel(style) {
  return Notifications.setNotificationChannelAsync(channelOf(style), {
    name: `Leaving alert: ${capitalised(style)}`,
    importance: Notifications.AndroidImportance.HIGH,
    sound: soundFile(style),
    enableVibrate: true,
  });
}

export const canNotify = async () => (await Notifications.getPermissionsAsync()).granted;

export async function askToNotify() {
  await Promise.all(ALERT_STYLES.map(createChannel));
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (!granted && canAskAgain) await Notifications.requestPermissionsAsync();
}

/** Resolves to whether the notification went out. */
export async function notifyLeaving(listId, style, message) {
  try {
    if (!(await canNotify())) return false;
    await createChannel(style);
    await Notifications.scheduleNotificationAsync({
      // With the checklist's id, a new alert replaces its last.
      identifier: listId,
      content: { ...message, sound: soundFile(style) },
      trigger: { channelId: channelOf(style) },
    });
    return true;
  } catch {
    return false;
  }
}

/** Never rejects: a notification left in the tray is no reason to stop the task. */
export const withdrawNotification = (listId) =>
  Notifications.dismissNotificationAsync(listId).catch(() => {});

/** Calls back with the checklist's id, also for the tap that started the app. */
export function onNotificationTap(listener) {
  function report(response) {
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    listener(response.notification.request.identifier);
  }
  report(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(report);
  return () => subscription.remove();
}

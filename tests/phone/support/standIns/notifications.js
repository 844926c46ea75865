const { Platform } = require('react-native');
const { device } = require('../device');

const { process: owner, notifications: system } = device;
const isAndroid = Platform.OS === 'android';

const permissions = () => ({ granted: system.granted, canAskAgain: system.answer !== null });

module.exports = {
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler() {},
  getPermissionsAsync: async () => permissions(),

  async requestPermissionsAsync() {
    // Android 13 shows no prompt until a channel exists.
    if (!isAndroid || Object.keys(system.channels).length) system.granted = system.answer;
    return permissions();
  },

  // A channel keeps the sound that it was made with.
  async setNotificationChannelAsync(id, channel) {
    if (isAndroid) system.channels[id] ??= channel;
  },

  async scheduleNotificationAsync({ identifier, content, trigger }) {
    if (!system.granted) return;
    const sound = (isAndroid ? system.channels[trigger?.channelId] : content)?.sound ?? 'default';
    const vibrates = !isAndroid || system.channels[trigger?.channelId]?.enableVibrate === true;
    const notification = { identifier, title: content.title, body: content.body, sound, vibrates };
    system.posted.push(notification);
    system.tray.set(identifier, notification);
  },

  async dismissNotificationAsync(identifier) {
    system.tray.delete(identifier);
  },

  getLastNotificationResponse: () => system.lastTap,
  clearLastNotificationResponse() {
    system.lastTap = null;
  },
  addNotificationResponseReceivedListener(listener) {
    owner.tapListeners.add(listener);
    return { remove: () => owner.tapListeners.delete(listener) };
  },
};

const { device } = require('../device');

async function vibrate(style) {
  if (device.audio.fails) throw new Error('No motor');
  device.felt.push(style);
}

module.exports = {
  ImpactFeedbackStyle: { Light: 'light', Heavy: 'heavy' },
  NotificationFeedbackType: { Success: 'success' },
  impactAsync: vibrate,
  notificationAsync: vibrate,
};

const { device } = require('../device');

let polls = () => true;

function status() {
  if (polls()) throw new Error('NetInfo would poll an outside address');
  return { isConnected: device.isOnline };
}

module.exports = {
  configure({ reachabilityShouldRun }) {
    polls = reachabilityShouldRun;
  },
  fetch: async () => status(),
  addEventListener(listener) {
    listener(status());
    return () => {};
  },
};

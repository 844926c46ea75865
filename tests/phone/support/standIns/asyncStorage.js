const { delay, device } = require('../device');

const { process: owner } = device;

async function reach(key, fails) {
  await delay(device.storage.delayMs);
  if (device.process !== owner) await new Promise(() => {});
  if (fails(key)) throw new Error(`Storage failed for ${key}`);
}

module.exports = {
  async getItem(key) {
    await reach(key, device.storage.failsRead);
    return device.disk[key] ?? null;
  },
  async setItem(key, text) {
    await reach(key, device.storage.failsWrite);
    device.disk[key] = text;
    device.storage.writes.push(key);
  },
};

const { Platform } = require('react-native');
const { delay, device } = require('../device');
const { reportAll } = require('../geofences');

const { process: owner } = device;

function foreground() {
  const { granted } = device.location;
  const accuracy = { approximate: 'coarse', denied: 'none' }[granted] ?? 'fine';
  return { granted: granted !== 'denied', ...(Platform.OS === 'android' && { android: { accuracy } }) };
}

const background = () => ({
  granted: device.location.granted === 'always',
  canAskAgain: device.location.answer !== null,
});

function requireFix() {
  if (!foreground().granted || !device.location.servicesOn) throw new Error('Location is unavailable');
}

module.exports = {
  Accuracy: { High: 4 },
  GeofencingRegionState: { Unknown: 0, Inside: 1, Outside: 2 },
  hasServicesEnabledAsync: async () => device.location.servicesOn,
  getForegroundPermissionsAsync: async () => foreground(),
  getBackgroundPermissionsAsync: async () => background(),

  async requestForegroundPermissionsAsync() {
    const { granted, answer } = device.location;
    if (granted === 'denied' && answer) device.location.granted = answer === 'always' ? 'whileUsing' : answer;
    return foreground();
  },

  async requestBackgroundPermissionsAsync() {
    device.prompts.push('background');
    if (foreground().granted && device.location.answer === 'always') device.location.granted = 'always';
    return background();
  },

  async getCurrentPositionAsync() {
    requireFix();
    return { coords: device.position };
  },

  async getLastKnownPositionAsync() {
    if (!foreground().granted) throw new Error('Not authorized');
    return device.location.servicesOn ? { coords: device.position, timestamp: Date.now() } : null;
  },

  async watchPositionAsync(options, listener, onError) {
    requireFix();
    owner.watchers.add(listener);
    // iOS ends the watch with its first error.
    owner.failWatch = () => owner.watchers.delete(listener) && onError?.('Location unknown');
    Promise.resolve().then(() => listener({ coords: device.position }));
    return { remove: () => owner.watchers.delete(listener) };
  },

  async startGeofencingAsync(taskName, regions) {
    if (!regions.length) throw new Error('Regions array cannot be empty');
    if (!background().granted || device.location.refusesRegions) throw new Error('Not authorized');
    // With location services off, registration fails without a word.
    if (!device.location.servicesOn) return;
    Object.assign(device, { taskName, regions });
    reportAll();
  },

  async geocodeAsync(text) {
    const { asked, delayMs, fails, places } = device.geocoder;
    asked.push(text);
    await delay(delayMs);
    if (fails) throw new Error('Network failure');
    return places[text] ?? [];
  },
};

// The phone that the stand-ins share. It lives on the global, so that it outlasts the app's restarts.
const { HOME } = require('../../support/data');

const device = (globalThis.device ??= {});

function factoryReset() {
  Object.assign(device, {
    // The running copy of the app, or null. A stand-in of a killed copy does nothing.
    process: null,
    appState: 'background',
    disk: {},
    storage: { delayMs: 0, failsRead: () => false, failsWrite: () => false, writes: [] },
    position: { ...HOME, accuracy: 10 },
    // 'always', 'whileUsing', 'approximate' or 'denied'. `answer` is what the user grants when asked.
    location: { granted: 'always', answer: null, servicesOn: true },
    regions: null,
    // Crossings that the system has yet to report, or null while it reports them at once.
    lateCrossings: null,
    prompts: [],
    geocoder: { places: {}, asked: [], delayMs: 0, fails: false },
    notifications: { granted: true, answer: null, channels: {}, posted: [], tray: new Map(), lastTap: null },
    audio: { fails: false, mode: {}, playing: new Set() },
    // Sounds and haptics, in the order they started.
    felt: [],
    isOnline: true,
    hasMapsKey: true,
  });
}

const delay = (ms) => ms > 0 && new Promise((resolve) => setTimeout(resolve, ms));

module.exports = { delay, device, factoryReset };

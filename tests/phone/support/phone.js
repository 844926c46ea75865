// Starts, stops and moves the app as a phone would. Each start has fresh modules, like a new process.
const { execSync } = require('node:child_process');
const { device } = require('./device');
const { report, reportAll, stateOf } = require('./geofences');

/** 08:00 in whatever zone the tests run in. */
const NOW = new Date(2027, 0, 6, 8).getTime();

const act = (job) => (device.process?.library ? device.process.library.act(async () => job()) : job());

const pass = (ms = 0) => act(() => jest.advanceTimersByTimeAsync(ms));

/** The bottom bar follows a tick a frame later. */
const nextFrame = () => pass(20);

// Clearing the fake timers moves their clock, and so does loading the testing library.
function keepingTheTime(job) {
  const now = Date.now();
  const result = job();
  jest.setSystemTime(now);
  return result;
}

/** The process dies without warning: what it had not yet written is lost. */
async function kill() {
  const dying = device.process;
  Object.assign(device, { process: null, appState: 'background' });
  await dying?.library?.cleanupAsync();
  keepingTheTime(() => jest.clearAllTimers());
}

function startProcess() {
  jest.resetModules();
  const process = {
    tasks: new Map(),
    watchers: new Set(),
    stateListeners: new Set(),
    tapListeners: new Set(),
    backListeners: [],
  };
  device.process = process;
  const { AppState, BackHandler, Linking, ScrollView } = require('react-native');
  BackHandler.addEventListener = (_, listener) => {
    process.backListeners.unshift(listener);
    return { remove: () => process.backListeners.splice(process.backListeners.indexOf(listener), 1) };
  };
  ScrollView.prototype.getNativeScrollRef = () => ({ measureInWindow() {} });
  Linking.getInitialURL = async () => null;
  Linking.addEventListener = () => ({ remove() {} });
  Object.defineProperty(AppState, 'currentState', { get: () => device.appState });
  AppState.addEventListener = (_, listener) => {
    process.stateListeners.add(listener);
    return { remove: () => process.stateListeners.delete(listener) };
  };
  require('../../../src/index');
}

/** Starts the app with no screen, as Android does for an event. No timer fires. */
async function startHeadless() {
  await kill();
  startProcess();
  await reportAll();
}

async function mount(appState) {
  device.appState = appState;
  const library = keepingTheTime(() => require('@testing-library/react-native/pure'));
  device.process.library = library;
  await library.renderAsync(require('react').createElement(device.process.App));
  await pass(1000);
}

/** A cold start, with `disk` written first. */
async function launch(disk, appState = 'active') {
  await kill();
  Object.assign(device.disk, disk);
  startProcess();
  await mount(appState);
  await act(reportAll);
}

async function setAppState(status) {
  device.appState = status;
  await act(() => device.process.stateListeners.forEach((listener) => listener(status)));
}

async function leaveAndReturn(meanwhile) {
  await setAppState('background');
  await meanwhile?.();
  await setAppState('active');
  await pass(100);
}

/** Moves the phone. A crossing starts the app headless if it isn't running. */
async function moveTo(position) {
  const before = (device.regions ?? []).map(stateOf);
  device.position = position;
  if (!device.location.servicesOn) return;
  const crossed = (device.regions ?? []).filter((region, index) => stateOf(region) !== before[index]);
  await act(() => device.process?.watchers.forEach((watcher) => watcher({ coords: position })));
  if (device.lateCrossings) device.lateCrossings.push(...crossed);
  else await reportCrossings(crossed);
}

async function reportCrossings(regions) {
  if (regions.length && !device.process) await startHeadless();
  await act(() => Promise.all(regions.map(report)));
}

/** Android remakes the activity, and so mounts the app anew, on a change that the manifest doesn't claim. */
async function changeConfiguration(name) {
  if (claimedChanges().includes(name)) return;
  await device.process.library.cleanupAsync();
  await mount('active');
}

function claimedChanges() {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  device.manifest ??= execSync('npx expo config --type introspect --json', { env, encoding: 'utf8' });
  return device.manifest.match(/"android:configChanges":"(.*?)"/)[1].split('|');
}

const pressBack = () => act(() => device.process.backListeners.some((listener) => listener()));

/** Android tells of a closed keyboard with a frame that still leaves out the system bars. */
async function setKeyboard(isOpen) {
  const { DeviceEventEmitter, Platform } = require('react-native');
  const endCoordinates = { screenY: isOpen ? 500 : 780, height: isOpen ? 300 : 0, screenX: 0, width: 390 };
  for (const when of Platform.OS === 'ios' ? ['Will', 'Did'] : ['Did']) {
    await act(() =>
      DeviceEventEmitter.emit(`keyboard${when}${isOpen ? 'Show' : 'Hide'}`, { endCoordinates }),
    );
  }
}

const onDisk = (section) => JSON.parse(device.disk[`lcr:${section}`]).data;

module.exports = {
  act,
  changeConfiguration,
  kill,
  launch,
  leaveAndReturn,
  mount,
  moveTo,
  nextFrame,
  NOW,
  onDisk,
  pass,
  pressBack,
  reportCrossings,
  setAppState,
  setKeyboard,
  startHeadless,
};

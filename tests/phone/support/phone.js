// Starts, stops and moves the app as a phone would. Each start has fresh modules, like a new process.
const { device } = require('./device');
const { report, reportAll, stateOf } = require('./geofences');

/** 08:00 in whatever zone the tests run in. */
const NOW = new Date(2027, 0, 6, 8).getTime();

const act = (job) => (device.process?.library ? device.process.library.act(async () => job()) : job());

const pass = (ms = 0) => act(() => jest.advanceTimersByTimeAsync(ms));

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
  };
  device.process = process;
  const { AppState, Linking, ScrollView } = require('react-native');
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
  const crossed = (device.regions ?? []).filter((region, index) => stateOf(region) !== before[index]);
  if (crossed.length && !device.process) await startHeadless();
  await act(async () => {
    device.process?.watchers.forEach((watcher) => watcher({ coords: position }));
    await Promise.all(crossed.map(report));
  });
}

const onDisk = (section) => JSON.parse(device.disk[`lcr:${section}`]).data;

module.exports = {
  act,
  kill,
  launch,
  leaveAndReturn,
  mount,
  moveTo,
  NOW,
  onDisk,
  pass,
  setAppState,
  startHeadless,
};

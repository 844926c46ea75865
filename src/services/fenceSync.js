// Keeps what the system watches equal to the armed fences of active checklists.
import { AppState } from 'react-native';
import { noteAccess, watchedRegions } from '../checklists/fences';
import { sideOf } from '../checklists/geography';
import { createQueue } from '../utils/async';
import { readAccess } from './access';
import { registerRegions, watchPosition } from './geofencing';
import { expectCatchUp, reportSide, tidyTray } from './leaving';
import { apply, getState, subscribe } from './store';

const RESTART_MS = 5000;

const inTurn = createQueue();
let stopWatching = null;
let synced = null;

const isInForeground = () => AppState.currentState !== 'background';

const hasFence = (state) => state.checklists.some((list) => list.geo);

const wanted = (state) => JSON.stringify([state.isPro, hasFence(state), watchedRegions(state)]);

function startWatcher() {
  // However long a fence's first clear fix takes, it tells of the time before the watcher ran.
  expectCatchUp(Infinity);
  function reportFix(fix) {
    for (const { identifier, ...region } of watchedRegions(getState())) {
      const side = sideOf(region, fix);
      if (side) reportSide(identifier, side);
    }
  }
  // iOS ends a watch at any error, even a passing one in a lift.
  return watchPosition(reportFix, () => setTimeout(syncFences, RESTART_MS));
}

async function sync(isForced) {
  // Unread checklists say nothing about which fences should stay.
  if (getState().unread.checklists || (!isForced && synced === wanted(getState()))) return;
  if (hasFence(getState())) apply(noteAccess, await readAccess());

  const state = getState();
  const regions = watchedRegions(state);
  const isAlways = state.access?.location === 'always';
  synced = wanted(state);
  expectCatchUp();
  const isRegistered = await registerRegions(isAlways ? regions : []);
  if (isAlways && !isRegistered) apply(noteAccess, { ...state.access, wasRefused: true });

  pauseWatcher();
  if (isInForeground() && regions.length && !(isAlways && isRegistered)) stopWatching = await startWatcher();
}

function pauseWatcher() {
  stopWatching?.();
  stopWatching = null;
}

/** Registration can lapse silently, so each return to the foreground makes it again. */
export function syncFences() {
  return inTurn(isInForeground() ? () => sync(true) : pauseWatcher);
}

export function followFences() {
  tidyTray();
  return subscribe(() => {
    tidyTray();
    if (synced !== null && synced !== wanted(getState())) inTurn(() => sync(false));
  });
}

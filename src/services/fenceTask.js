// The background task. Android runs it with no screen and no timers, so it loads the store and awaits all it starts.
import { GeofencingRegionState } from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { isWatched, watchedRegions } from '../checklists/fences';
import { isLongGone } from '../checklists/geography';
import { findList } from '../checklists/state';
import { createQueue } from '../utils/async';
import { refreshZone } from '../utils/wallClock';
import { lastKnownFix } from './access';
import { FENCE_TASK, registerRegions } from './geofencing';
import { reportSide } from './leaving';
import { getState, load } from './store';

// Handlers can overlap, and an exit must not be overtaken by the entry that followed it.
const inTurn = createQueue();

// Goes by the region's state, not the event's type: iOS sends "state unknown" as an Exit.
function sideOf(region) {
  return { [GeofencingRegionState.Inside]: 'inside', [GeofencingRegionState.Outside]: 'outside' }[
    region?.state
  ];
}

async function takeEvent(region) {
  const side = sideOf(region);
  if (!side) return;
  refreshZone();
  // An event has no time. But one from far away, such as when location is turned back on, is of an exit long past.
  const [fix] = await Promise.all([side === 'outside' && lastKnownFix(), load()]);
  const { unread } = getState();
  if (unread.checklists || unread.entitlement) return;

  await reportSide(region.identifier, side, Boolean(fix) && isLongGone(region, fix));
  // Registering sends an event for each region, so it is done only to drop one that shouldn't be there.
  if (!isWatched(findList(getState(), region.identifier))) await registerRegions(watchedRegions(getState()));
}

export function defineFenceTask() {
  TaskManager.defineTask(FENCE_TASK, ({ data }) => inTurn(() => takeEvent(data?.region)));
}

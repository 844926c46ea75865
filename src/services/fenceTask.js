// The background task. Android runs it with no screen and no timers, so it loads the store and awaits all it starts.
import { GeofencingRegionState } from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { isWatched, watchedRegions } from '../checklists/fences';
import { findList } from '../checklists/state';
import { refreshZone } from '../utils/wallClock';
import { FENCE_TASK, registerRegions } from './geofencing';
import { reportSide } from './leaving';
import { getState, load } from './store';

// Goes by the region's state, not the event's type: iOS sends "state unknown" as an Exit.
const SIDES = { [GeofencingRegionState.Inside]: 'inside', [GeofencingRegionState.Outside]: 'outside' };

export function defineFenceTask() {
  TaskManager.defineTask(FENCE_TASK, async ({ data }) => {
    const side = SIDES[data?.region?.state];
    if (!side) return;
    refreshZone();
    await load();
    const { unread } = getState();
    if (unread.checklists || unread.entitlement) return;

    const listId = data.region.identifier;
    await reportSide(listId, side);
    // Registering sends an event for each region, so it is done only to drop one that shouldn't be there.
    if (!isWatched(findList(getState(), listId))) await registerRegions(watchedRegions(getState()));
  });
}

// The one rule for crossing a fence, fed by both the background task and the position watcher.
import { patch } from '../utils/immutable';
import { MINUTE, toIso } from '../utils/wallClock';
import { alertFor, settleAlert } from './alerts';
import { goToItem } from './cursor';
import { isWatched, withFence } from './fences';
import { tickTime } from './freshness';
import { afterReset } from './resets';
import { changeList, findList } from './state';
import { shownList } from './tabs';

export const AWAY_MINUTES = 10;

const isInside = (geo) => geo.lastInsideAt !== null && !geo.exited;

const wasSeenSinceReset = ({ geo, lastResetAt }) =>
  isInside(geo) && Date.parse(geo.lastInsideAt) >= Date.parse(lastResetAt);

/** `isFollowed` if the app has been on screen ever since the device was last reported inside this fence. */
export function settleFence(stored, isPro, isFollowed) {
  if (!stored.geo) return stored;
  const list = isPro ? stored : withFence(stored, { armed: false });
  if (!isWatched(list)) {
    // An unwatched fence can't vouch for either side, or watching it again would alert or reset.
    return withFence(list, {
      exited: isInside(list.geo) || list.geo.exited,
      leftAt: undefined,
      alert: undefined,
    });
  }
  // Standing still brings no new report, so a reset made meanwhile was made inside.
  const isStillInside = isFollowed && isInside(list.geo) && !wasSeenSinceReset(list);
  return settleAlert(isStillInside ? withFence(list, { lastInsideAt: list.lastResetAt }) : list);
}

// Ticks made on the way in are for the next departure, so they stay.
function resetOnReturn(state, list, now) {
  const { resetsOnReturn, leftAt } = list.geo;
  const awayMs = AWAY_MINUTES * MINUTE;
  if (!resetsOnReturn || !leftAt || now - Date.parse(leftAt) < awayMs) return state;
  const isCleared = (item) => now - (tickTime(item, now) ?? 0) > awayMs;
  const reset = changeList(state, list.id, () => afterReset(list, now, { isCleared }));
  return shownList(state) === list ? goToItem(reset, { itemId: null }) : reset;
}

function enter(before, list, isOnScreen, now) {
  const follows = isOnScreen && !before.followedIds.includes(list.id);
  const state = patch(before, follows ? { followedIds: [...before.followedIds, list.id] } : {});
  if (wasSeenSinceReset(list)) return state;
  return changeList(resetOnReturn(state, list, now), list.id, (found) =>
    withFence(found, { lastInsideAt: toIso(now), exited: false, leftAt: undefined, alert: undefined }),
  );
}

/**
 * Notes which side of a fence the device is on, and raises an alert when "inside" turns to "outside" with an
 * item open. Both platforms repeat the current side at every start, so "outside" alone means nothing.
 * An exit that `isLate` happened at some unknown time, so it alerts only if that was surely after the last reset.
 */
export function crossFence(state, { listId, side, isLate, isOnScreen }, now) {
  const list = findList(state, listId);
  if (!isWatched(list)) return state;
  if (side === 'inside') return enter(state, list, isOnScreen, now);
  if (!isInside(list.geo)) return state;
  const alert = !isLate || wasSeenSinceReset(list) ? alertFor(list) : undefined;
  return changeList(state, listId, () => withFence(list, { exited: true, leftAt: toIso(now), alert }));
}

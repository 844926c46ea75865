import { clamp, mapSame, patch } from '../utils/immutable';
import { MINUTE, toIso } from '../utils/wallClock';
import { withinCapacity } from './capacity';
import { goToItem } from './cursor';
import { editList } from './editing';
import { withUndo } from './editUndo';
import { requirePro } from './entitlement';
import { tickTime } from './freshness';
import { openItems } from './progress';
import { afterReset } from './resets';
import { changeList, findList } from './state';
import { shownList } from './tabs';

export const ALERT_STYLES = ['standard', 'urgent', 'alarm', 'siren', 'gentle'];
export const RADIUS = { min: 100, max: 1000 };
export const DEFAULT_FENCE = { radiusM: 200, alertStyle: 'standard', volume: 0.8 };

export const AWAY_MINUTES = 10;

export const isWatched = (list) => Boolean(list?.isActive && list.geo?.armed);

export function watchedRegions(state) {
  return state.checklists.filter(isWatched).map(({ id, geo }) => ({
    identifier: id,
    latitude: geo.latitude,
    longitude: geo.longitude,
    radius: geo.radiusM,
  }));
}

const isInside = (geo) => geo.lastInsideAt !== null && !geo.exited;

const canArm = ({ isPro, access }) => isPro && ['always', 'whileUsing'].includes(access?.location);

const withFence = (list, fields) => patch(list, { geo: patch(list.geo, fields) });

export function settleFence(stored, isPro) {
  if (!stored.geo) return stored;
  const list = isPro ? stored : withFence(stored, { armed: false });
  if (isWatched(list)) return list;
  // An unwatched fence can't vouch for either side, or watching it again would alert or reset.
  return withFence(list, { exited: isInside(list.geo) || list.geo.exited, leftAt: undefined });
}

/** Arms or disarms every fence, going by what the system allows. */
export function noteAccess(state, access) {
  const next = { ...state, access };
  // Without the entitlement, Pro is only assumed.
  if (!state.entitlement) return next;
  const armed = canArm(next);
  return patch(next, {
    checklists: mapSame(state.checklists, (list) => (list.geo ? withFence(list, { armed }) : list)),
  });
}

export function saveFence(state, { listId, latitude, longitude, label, radiusM, alertStyle, volume }, now) {
  requirePro(state);
  const circle = { latitude, longitude, radiusM: clamp(Math.round(radiusM), RADIUS.min, RADIUS.max) };
  const saved = editList(state, listId, now, ({ geo }) => {
    const isSameCircle = geo && patch(geo, circle) === geo;
    const base = isSameCircle ? geo : { ...circle, lastInsideAt: null, resetsOnReturn: geo?.resetsOnReturn };
    return { geo: { ...base, label, alertStyle, volume: clamp(volume, 0, 1), armed: canArm(state) } };
  });
  // Undoing an earlier removal would now throw this place away.
  const edits = state.edits.filter((edit) => !edit.geo || edit.listId !== listId);
  return withinCapacity(state, { ...saved, edits });
}

export function removeFence(state, { listId }, now) {
  const { geo } = findList(state, listId) ?? {};
  if (!geo) return state;
  const removed = editList(state, listId, now, () => ({ geo: null }));
  // Unwatched meanwhile, it comes back knowing nothing of where the device is.
  const forgotten = { ...geo, lastInsideAt: null, leftAt: undefined };
  return withUndo(removed, listId, { text: `Removed the place “${geo.label}”.`, geo: forgotten });
}

export function setResetOnReturn(state, { listId, resetsOnReturn }, now) {
  requirePro(state);
  return editList(state, listId, now, ({ geo }) => ({ geo: geo && { ...geo, resetsOnReturn } }));
}

// Ticks made on the way in are for the next departure, so they stay.
function resetOnReturn(state, list, now) {
  const awayMs = AWAY_MINUTES * MINUTE;
  if (!list.geo.resetsOnReturn || !(now - Date.parse(list.geo.leftAt) >= awayMs)) return state;
  const isCleared = (item) => now - (tickTime(item, now) ?? 0) > awayMs;
  const reset = changeList(state, list.id, () => afterReset(list, now, { isCleared }));
  return shownList(state) === list ? goToItem(reset, { itemId: null }) : reset;
}

/**
 * Notes which side of a fence the device is on, and raises an alert when "inside" turns to "outside" with an
 * item open. Both platforms repeat the current side at every start, so "outside" alone means nothing.
 * An exit that `isLate`, having happened unwatched, alerts only if it came after the last reset.
 */
export function crossFence(state, { listId, side, isLate }, now) {
  const list = findList(state, listId);
  if (!isWatched(list)) return state;
  const marked = (from, fields) =>
    changeList(dismissLeaving(from, { listIds: [listId] }), listId, (found) => withFence(found, fields));
  const wasSeenSinceReset =
    isInside(list.geo) && Date.parse(list.geo.lastInsideAt) >= Date.parse(list.lastResetAt);

  if (side === 'inside') {
    const inside = { lastInsideAt: toIso(now), exited: false, leftAt: undefined };
    return wasSeenSinceReset ? state : marked(resetOnReturn(state, list, now), inside);
  }
  if (!isInside(list.geo)) return state;
  const left = marked(state, { exited: true, leftAt: toIso(now) });
  const alerts = openItems(list).length > 0 && (!isLate || wasSeenSinceReset);
  return alerts ? { ...left, leavingIds: [...left.leavingIds, listId] } : left;
}

export function dismissLeaving(state, { listIds }) {
  return { ...state, leavingIds: state.leavingIds.filter((id) => !listIds.includes(id)) };
}

/** Drops in-app alerts that have nothing left to say. */
export function settleLeaving(state) {
  const isDue = (list) => isWatched(list) && openItems(list).length > 0;
  const listIds = state.leavingIds.filter((id) => !isDue(findList(state, id)));
  return listIds.length ? dismissLeaving(state, { listIds }) : state;
}

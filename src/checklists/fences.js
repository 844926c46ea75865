// A checklist's place: saving it, and whether it is watched.
import { clamp, mapSame, patch } from '../utils/immutable';
import { withinCapacity } from './capacity';
import { editList } from './editing';
import { withUndo } from './editUndo';
import { requirePro } from './entitlement';
import { findList } from './state';

export const ALERT_STYLES = ['standard', 'urgent', 'alarm', 'siren', 'gentle'];
export const RADIUS = { min: 100, max: 1000, step: 50 };
export const DEFAULT_FENCE = { radiusM: 200, alertStyle: 'standard', volume: 0.8 };

export const isWatched = (list) => Boolean(list?.isActive && list.geo?.armed);

export function watchedRegions(state) {
  return state.checklists.filter(isWatched).map(({ id, geo }) => ({
    identifier: id,
    latitude: geo.latitude,
    longitude: geo.longitude,
    radius: geo.radiusM,
  }));
}

const canArm = ({ isPro, access }) => isPro && ['always', 'whileUsing'].includes(access?.location);

export const withFence = (list, fields) => patch(list, { geo: patch(list.geo, fields) });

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

/** The radius that a pin good to `accuracy` needs, or null if `radiusM` is wide enough. */
export const widerRadius = ({ accuracy }, radiusM) =>
  accuracy > radiusM ? Math.ceil(accuracy / RADIUS.step) * RADIUS.step : null;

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
  const forgotten = { ...geo, lastInsideAt: null, leftAt: undefined, alert: undefined };
  return withUndo(removed, listId, { text: `Removed the place “${geo.label}”.`, geo: forgotten });
}

export function setResetOnReturn(state, { listId, resetsOnReturn }, now) {
  requirePro(state);
  return editList(state, listId, now, ({ geo }) => ({ geo: geo && { ...geo, resetsOnReturn } }));
}

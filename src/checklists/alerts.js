// A leaving alert is stored with its fence, as `{ itemIds, isNotified }`, until it has nothing left to say.
import { mapSame, patch } from '../utils/immutable';
import { withFence } from './fences';
import { distanceM } from './geography';
import { openItems } from './progress';
import { changeList } from './state';

const LEAST_URGENT_FIRST = ['gentle', 'standard', 'urgent', 'alarm', 'siren'];
const MOST_NAMED = 5;

export function alertFor(list) {
  const itemIds = openItems(list).map((item) => item.id);
  return itemIds.length ? { itemIds, isNotified: false } : undefined;
}

const leftOpen = (list) => openItems(list).filter((item) => list.geo.alert.itemIds.includes(item.id));

/** Drops the items that have since been confirmed, and the alert with the last of them. */
export function settleAlert(list) {
  const { alert } = list.geo;
  if (!alert) return list;
  const itemIds = leftOpen(list).map((item) => item.id);
  if (itemIds.length && itemIds.length === alert.itemIds.length) return list;
  return withFence(list, { alert: itemIds.length ? { ...alert, itemIds } : undefined });
}

/** The checklists whose alert has yet to reach the user. */
export const listsToAlert = (state) =>
  state.checklists.filter((list) => list.geo?.alert && !list.geo.alert.isNotified);

export const notifiedIds = (state) =>
  state.checklists.filter((list) => list.geo?.alert?.isNotified).map(({ id }) => id);

export const noteNotified = (state, { listId }) =>
  changeList(state, listId, (list) =>
    list.geo?.alert ? withFence(list, { alert: { ...list.geo.alert, isNotified: true } }) : list,
  );

export function dismissAlerts(state) {
  const shown = listsToAlert(state);
  const dismiss = (list) => (shown.includes(list) ? withFence(list, { alert: undefined }) : list);
  return patch(state, { checklists: mapSame(state.checklists, dismiss) });
}

/** Of `lists`, the one whose sound must not be drowned by the others'. */
export function mostUrgent(lists) {
  const rank = ({ geo }) => LEAST_URGENT_FIRST.indexOf(geo.alertStyle) + geo.volume / 2;
  return lists.reduce((best, list) => (rank(list) > rank(best) ? list : best));
}

/** A notification cuts off the one before it, so it takes the most urgent style among the alerts at its place. */
export function notificationStyle(state, { geo }) {
  const isAtSamePlace = (other) =>
    other.geo?.alert && distanceM(geo, other.geo) <= geo.radiusM + other.geo.radiusM;
  return mostUrgent(state.checklists.filter(isAtSamePlace)).geo.alertStyle;
}

export const leftOpenCount = (lists) => lists.reduce((sum, list) => sum + list.geo.alert.itemIds.length, 0);

/** The items left open, one a line. */
export function alertLines(list) {
  const titles = leftOpen(list).map((item) => item.title);
  const more = titles.length - MOST_NAMED;
  return more > 0 ? [...titles.slice(0, MOST_NAMED), `and ${more} more`] : titles;
}

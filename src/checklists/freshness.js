// How far a tick can still be trusted.
import { perObject } from '../utils/immutable';
import { HOUR, minutesBetween } from '../utils/wallClock';
import { boundariesAround } from './boundaries';
import { kindOf } from './resetKinds';

const FRESH_MS = 4 * HOUR;
const UNDO_MINUTES = 5;

const stampOf = perObject((item) => Date.parse(item.confirmedAt));

export const isFarAhead = (item, now) => item.confirmed && stampOf(item) - now > HOUR;

/** When an item was confirmed, or null if it is open or a wrong clock dated it. */
export const tickTime = (item, now) =>
  item.confirmedAt && !item.doubted && !isFarAhead(item, now) ? stampOf(item) : null;

/** 'open', 'fresh' or 'old'. */
export function standingOf({ resetRule }, item, now) {
  if (!item.confirmed) return 'open';
  const at = tickTime(item, now);
  if (at === null) return 'old';
  const isOfThisWeek = () =>
    kindOf(resetRule).keepsTicksFresh && at >= boundariesAround(resetRule, now).latest;
  return now - at <= FRESH_MS || isOfThisWeek() ? 'fresh' : 'old';
}

export const oldTicks = (list, now) =>
  list.items.filter((item) => item.confirmed && standingOf(list, item, now) === 'old');

/** Of `items`, the one with the latest time that can be trusted, or null. */
export function latestTick(items, now) {
  return items
    .filter((item) => tickTime(item, now) !== null)
    .reduce((latest, item) => (!latest || stampOf(item) >= stampOf(latest) ? item : latest), null);
}

/** The tick last made, while it is under five minutes old. */
export function undoableTick(list, now) {
  const item =
    list.items.find(({ id, confirmed }) => confirmed && id === list.lastTickId) ??
    latestTick(list.items, now);
  if (!item || tickTime(item, now) === null) return null;
  // `lastUsedAt` follows a clock that is set back, so the offer ends on time even then.
  const madeAt = Math.min(stampOf(item), Date.parse(list.lastUsedAt ?? item.confirmedAt));
  return minutesBetween(madeAt, now) < UNDO_MINUTES ? item : null;
}

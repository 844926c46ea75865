import { mapSame } from '../utils/immutable';
import { toIso } from '../utils/wallClock';
import { dayAndTime } from '../utils/wording';
import { boundariesAround } from './boundaries';
import { untick } from './progress';
import { isScheduled, kindOf } from './resetKinds';
import { roundOf } from './rounds';

/** Clears the ticks that `isCleared` picks, and keeps them as the last round. With none, that stays as it was. */
export function withTicksCleared(list, isCleared) {
  const items = mapSame(list.items, (item) => (isCleared(item) ? untick(item) : item));
  return items === list.items ? list : { ...list, items, lastRound: roundOf(list.items, isCleared) };
}

/** `dueAt` is the boundary, for a reset that is only noticed at `now`. */
export function afterReset(list, now, { dueAt, isCleared = () => true } = {}) {
  return { ...withTicksCleared(list, isCleared), lastResetAt: toIso(now), resetDueAt: dueAt && toIso(dueAt) };
}

export function settleReset(list, now, isOpening) {
  const { resetRule, lastResetAt, ruleChangedAt } = list;
  if (isOpening && kindOf(resetRule).clearsOnOpening) return afterReset(list, now);
  if (!isScheduled(resetRule)) return list;
  const { latest } = boundariesAround(resetRule, now);
  const isDue = latest > Date.parse(lastResetAt) && latest > Date.parse(ruleChangedAt ?? lastResetAt);
  return isDue ? afterReset(list, now, { dueAt: latest }) : list;
}

export const nextResetText = (rule, now) => dayAndTime(boundariesAround(rule, now).next, now);

/** Null for a checklist that was never reset. */
export function lastResetText({ lastResetAt, resetDueAt, createdAt }, now) {
  if (Date.parse(lastResetAt) <= Date.parse(createdAt)) return null;
  return `Last reset ${dayAndTime(Date.parse(resetDueAt ?? lastResetAt), now)}`;
}

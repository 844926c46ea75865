import { mapSame, patch } from '../utils/immutable';
import { toIso } from '../utils/wallClock';
import { withinCapacity } from './capacity';
import { requirePro } from './entitlement';
import { changedRule, kindOf } from './resetKinds';
import { changeList, findList } from './state';
import { isLocked } from './tabs';
import { LIMITS, readName } from './text';
import { MINUTES_A_DAY, minutesOf, readMinutes, timeOf } from './timeOfDay';

/** Patches a checklist with the fields that `edit` returns. */
export function editList(state, listId, now, edit) {
  return changeList(state, listId, (list) => {
    if (isLocked(state, list)) requirePro(state);
    const edited = patch(list, edit(list));
    return edited === list ? list : { ...edited, updatedAt: toIso(now) };
  });
}

export function editItems(state, listId, now, edit) {
  return editList(state, listId, now, ({ items }) => ({
    items: mapSame(edit(items), (item, position) => patch(item, { position })),
  }));
}

export function renameList(state, { listId, text }, now) {
  return withinCapacity(
    state,
    editList(state, listId, now, () => ({ name: readName(text, LIMITS.name) })),
  );
}

export function setSequential(state, { listId, sequential }, now) {
  return editList(state, listId, now, () => ({ sequential }));
}

export function setResetRule(state, { listId, ...fields }, now) {
  return editList(state, listId, now, (list) => {
    const resetRule = changedRule(list.resetRule, fields);
    return resetRule === list.resetRule ? {} : { resetRule, ruleChangedAt: toIso(now) };
  });
}

// A time past either end of the day belongs to the next or the last: Monday 24:00 is Tuesday 00:00.
function moveResetTime(state, listId, now, move) {
  const rule = findList(state, listId)?.resetRule;
  if (!rule) return state;
  const minutes = move(minutesOf(rule.time));
  const days = Math.floor(minutes / MINUTES_A_DAY);
  const weekday = kindOf(rule).hasWeekday ? (rule.weekday + days + 7) % 7 : rule.weekday;
  return setResetRule(state, { listId, time: timeOf(minutes), weekday }, now);
}

export const setResetTime = (state, { listId, text }, now) =>
  moveResetTime(state, listId, now, () => readMinutes(text));

export const nudgeResetTime = (state, { listId, by }, now) =>
  moveResetTime(state, listId, now, (minutes) => minutes + by);

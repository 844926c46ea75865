import { mapSame, moved, patch } from '../utils/immutable';
import { toIso } from '../utils/wallClock';
import { withinCapacity } from './capacity';
import { requirePro } from './entitlement';
import { untick } from './progress';
import { Refusal } from './refusal';
import { changedRule, kindOf } from './resetKinds';
import { changeList, findList } from './state';
import { isLocked } from './tabs';
import { LIMITS, readName, readTitles } from './text';
import { MINUTES_A_DAY, minutesOf, readMinutes, timeOf } from './timeOfDay';

/** `batchId` is fresh for each call, which keeps the ids unique and the rules pure. */
export function newItems(titles, batchId) {
  return titles.map((title, position) => ({
    id: `${batchId}.${position}`,
    title,
    position,
    confirmed: false,
    confirmedAt: null,
  }));
}

/** Patches a checklist with the fields that `edit` returns. */
export function editList(state, listId, now, edit) {
  return changeList(state, listId, (list) => {
    if (isLocked(state, list)) requirePro(state);
    const edited = patch(list, edit(list));
    return edited === list ? list : { ...edited, updatedAt: toIso(now) };
  });
}

function editItems(state, listId, now, edit) {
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

export function addItems(state, { listId, text, batchId }, now) {
  const add = (items) => [...items, ...newItems(readTitles(text, LIMITS.items - items.length), batchId)];
  return withinCapacity(state, editItems(state, listId, now, add));
}

/** The first line renames the item, and any further lines become items after it. */
export function renameItem(state, { listId, itemId, text, batchId }, now) {
  const rename = (items) => {
    const [title, ...more] = readTitles(text, Math.max(1, LIMITS.items - items.length + 1));
    // The tick vouched for the old words, so it goes with them.
    const retitled = (item) => (item.title === title ? item : untick({ ...item, title }));
    return items.flatMap((item) =>
      item.id === itemId ? [retitled(item), ...newItems(more, batchId)] : item,
    );
  };
  return withinCapacity(state, editItems(state, listId, now, rename));
}

export function deleteItem(state, { listId, itemId }, now) {
  return editItems(state, listId, now, (items) => {
    if (items.length === 1)
      throw new Refusal('A checklist needs one item. Add another before deleting this one.');
    return items.filter((item) => item.id !== itemId);
  });
}

export function moveItem(state, { listId, itemId, to }, now) {
  return editItems(state, listId, now, (items) => {
    const from = items.findIndex((item) => item.id === itemId);
    return from === -1 || from === to ? items : moved(items, from, to);
  });
}

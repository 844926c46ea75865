import templates from '../assets/templates.json';
import { patch } from '../utils/immutable';
import { toIso } from '../utils/wallClock';
import { withinCapacity } from './capacity';
import { goToItem } from './cursor';
import { requirePro } from './entitlement';
import { newItems } from './itemEditing';
import { untick } from './progress';
import { Refusal } from './refusal';
import { describeRule, startingRule } from './resetKinds';
import { changeList, findList } from './state';
import { hasRoomForTab, isLocked, MAX_TABS } from './tabs';
import { charactersOf, LIMITS } from './text';

const BLANK_NAME = 'New checklist';

export const canCreate = (state) => state.isPro || state.checklists.length === 0;

function withNewList(state, listId, fields, now) {
  if (!canCreate(state)) requirePro(state);
  const stamp = toIso(now);
  const list = {
    id: listId,
    ...fields,
    geo: null,
    isActive: hasRoomForTab(state),
    order: (state.checklists.at(-1)?.order ?? -1) + 1,
    lastResetAt: stamp,
    lastUsedAt: null,
    createdAt: stamp,
    updatedAt: stamp,
  };
  const isUnread = state.unread.checklists || state.unread.entitlement;
  const madeUnreadIds = isUnread ? [...state.madeUnreadIds, listId] : state.madeUnreadIds;
  return withinCapacity(state, { ...state, checklists: [...state.checklists, list], madeUnreadIds });
}

/** A copy of a template, or a blank checklist where `templateId` is null. */
export function createList(state, { listId, templateId }, now) {
  const template = templates.find(({ id }) => id === templateId);
  const { name = BLANK_NAME, items = [] } = template ?? {};
  const resetRule = startingRule(template);
  const fields = { name, items: newItems(items, listId), sequential: false, resetRule, templateId };
  return showList(withNewList(state, listId, fields, now), { listId });
}

function nameOfCopy(state, original) {
  const letters = charactersOf(original.replace(/ copy(?: \d+)?$/, ''));
  const taken = new Set(state.checklists.map((list) => list.name));
  for (let number = 1; ; number += 1) {
    const suffix = number === 1 ? ' copy' : ` copy ${number}`;
    const name =
      letters
        .slice(0, LIMITS.name - suffix.length)
        .join('')
        .trimEnd() + suffix;
    if (!taken.has(name)) return name;
  }
}

/** A copy has none of the original's history, nor its place, where it would alert for items done on the original. */
export function duplicateList(state, { sourceId, listId }, now) {
  const source = findList(state, sourceId);
  if (!source) return state;
  const { id, lastRound, lastTickId, resetDueAt, ruleChangedAt, wasActive, waiting, ...fields } = source;
  const items = source.items.map((item, index) => ({ ...untick(item), id: `${listId}.${index}` }));
  return withNewList(state, listId, { ...fields, name: nameOfCopy(state, source.name), items }, now);
}

export function deleteList(state, { listId }) {
  return { ...state, checklists: state.checklists.filter((list) => list.id !== listId) };
}

/** Whether a checklist has no items, but a name, rule or place that the user gave it. */
export function isStarted({ items, name, resetRule, geo, waiting }) {
  const hasOwnRule = describeRule(resetRule) !== describeRule(startingRule());
  return items.length === 0 && Boolean(name !== BLANK_NAME || hasOwnRule || geo || waiting);
}

export function dropUntouchedLists(state) {
  const checklists = state.checklists.filter((list) => list.items.length > 0 || isStarted(list));
  return checklists.length === state.checklists.length ? state : { ...state, checklists };
}

export const NO_EDITS = { edits: [], renaming: null, leftOver: null };

/** The user has left the editor, and has agreed to lose whatever isn't saved. */
export function closeEditor(state, { listId }) {
  const closed = changeList({ ...state, ...NO_EDITS }, listId, (list) => patch(list, { waiting: undefined }));
  const list = findList(closed, listId);
  return list?.items.length === 0 && !isLocked(state, list) ? deleteList(closed, { listId }) : closed;
}

export function setActive(state, { listId, isActive }) {
  return changeList(state, listId, (list) => {
    if (list.isActive === isActive) return list;
    if (!isActive && !state.isPro) throw new Refusal('Without Pro, your one checklist stays active.');
    requirePro(state);
    if (isActive && !hasRoomForTab(state)) {
      throw new Refusal(`Home has room for ${MAX_TABS} active checklists. Turn one off first.`);
    }
    return { ...list, isActive, lastTickId: undefined };
  });
}

export function showList(state, { listId }) {
  return findList(state, listId)?.isActive
    ? patch(goToItem(state, { itemId: null }), { pickedId: listId })
    : state;
}

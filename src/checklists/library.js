import templates from '../assets/templates.json';
import { patch } from '../utils/immutable';
import { toIso } from '../utils/wallClock';
import { withinCapacity } from './capacity';
import { withCursorAt } from './cursor';
import { requirePro } from './entitlement';
import { newItems } from './itemEditing';
import { Refusal } from './refusal';
import { describeRule, startingRule } from './resetKinds';
import { changeList, findList } from './state';
import { hasRoomForTab, isLocked, MAX_TABS } from './tabs';
import { charactersOf, LIMITS } from './text';

const BLANK_NAME = 'New checklist';

export const canCreate = (state) => state.isPro || state.checklists.length === 0;

function withNewList(state, { listId, titles, ...fields }, now) {
  if (!canCreate(state)) requirePro(state);
  const stamp = toIso(now);
  const list = {
    id: listId,
    ...fields,
    items: newItems(titles, listId),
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
  const fields = { name, titles: items, sequential: false, resetRule, geo: null, templateId };
  return showList(withNewList(state, { listId, ...fields }, now), { listId });
}

export function duplicateList(state, { sourceId, listId }, now) {
  const source = findList(state, sourceId);
  if (!source) return state;
  const { sequential, resetRule, geo, templateId } = source;
  const suffix = ' copy';
  const name =
    charactersOf(source.name)
      .slice(0, LIMITS.name - suffix.length)
      .join('')
      .trimEnd() + suffix;
  const titles = source.items.map((item) => item.title);
  const fence = geo && { ...geo, lastInsideAt: null };
  return withNewList(state, { listId, name, titles, sequential, resetRule, geo: fence, templateId }, now);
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
  return findList(state, listId)?.isActive ? patch(withCursorAt(state, null), { pickedId: listId }) : state;
}

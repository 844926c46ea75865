import templates from '../assets/templates.json';
import { patch } from '../utils/immutable';
import { toIso } from '../utils/wallClock';
import { withinCapacity } from './capacity';
import { withCursorAt } from './cursor';
import { newItems } from './editing';
import { requirePro } from './entitlement';
import { Refusal } from './refusal';
import { startingRule } from './resetKinds';
import { changeList, findList } from './state';
import { hasRoomForTab, MAX_TABS } from './tabs';
import { charactersOf, LIMITS } from './text';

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
  return withinCapacity(state, { ...state, checklists: [...state.checklists, list] });
}

/** A copy of a template, or a blank checklist where `templateId` is null. */
export function createList(state, { listId, templateId }, now) {
  const template = templates.find(({ id }) => id === templateId);
  const { name = 'New checklist', items = [] } = template ?? {};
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

export function dropBlankLists(state) {
  const checklists = state.checklists.filter((list) => list.items.length > 0);
  return checklists.length === state.checklists.length ? state : { ...state, checklists };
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

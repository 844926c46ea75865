// The edits that can be taken back while the editor is open, the latest first.
import { withinCapacity } from './capacity';
import { editItems, editList } from './editing';
import { untick } from './progress';
import { Refusal } from './refusal';
import { findList } from './state';
import { LIMITS } from './text';

/** Something taken out of a checklist, with what is needed to tell whether its tick still holds. */
export const setAside = (list, fields) => ({ listId: list.id, lastResetAt: list.lastResetAt, ...fields });

/** The item that was set aside. A reset since then has cleared its tick along with the rest. */
export const asItStands = ({ item, lastResetAt }, list) =>
  lastResetAt === list.lastResetAt ? item : untick(item);

/** `edit` has the `text` that tells of it, and what to put back or take out: `item`, `geo` or `addedIds`. */
export function withUndo(state, listId, edit) {
  return { ...state, edits: [...state.edits, setAside(findList(state, listId), edit)] };
}

export const latestEdit = (state, listId) => state.edits.filter((edit) => edit.listId === listId).at(-1);

function itemsBefore(edit, list) {
  const items = list.items.filter(({ id }) => !edit.addedIds?.includes(id));
  if (!edit.item) return items;
  const item = asItStands(edit, list);
  if (edit.addedIds) return items.map((other) => (other.id === item.id ? item : other));
  if (items.length >= LIMITS.items) throw new Refusal(`The limit is ${LIMITS.items} items in a checklist.`);
  return [...items.slice(0, edit.index), item, ...items.slice(edit.index)];
}

export function undoEdit(state, { listId }, now) {
  const [edit, list] = [latestEdit(state, listId), findList(state, listId)];
  if (!edit || !list) return state;
  const rest = { ...state, edits: state.edits.filter((other) => other !== edit), renaming: null };
  const undone = edit.geo
    ? editList(rest, listId, now, () => ({ geo: edit.geo }))
    : editItems(rest, listId, now, () => itemsBefore(edit, list));
  return withinCapacity(state, undone);
}

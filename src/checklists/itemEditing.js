import { moved, patch } from '../utils/immutable';
import { countOf } from '../utils/wording';
import { withinCapacity } from './capacity';
import { editItems } from './editing';
import { asItStands, setAside, withUndo } from './editUndo';
import { readList } from './pasting';
import { untick } from './progress';
import { Refusal } from './refusal';
import { changeList, findItem, findList } from './state';
import { LIMITS } from './text';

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

function readTitles(text, room) {
  const read = readList(text, room);
  if (!read.titles.length) throw new Refusal(read.reason || 'An item needs some text, such as “Stove off”.');
  return read;
}

/** Tells what a paste did, with the way back, and hands on the lines that it refused. */
function afterReading(state, listId, { isPaste, headings, refused, reason }, added, item) {
  const next = patch(state, { leftOver: refused.length ? { text: refused.join('\n'), reason } : null });
  if (!isPaste) return next;
  const text = `Added ${countOf(added.length, 'item')}.${headings ? ` Left out ${countOf(headings, 'heading')}.` : ''}`;
  return withUndo(next, listId, { text, addedIds: added.map(({ id }) => id), item });
}

const withWaiting = (state, listId, waiting) => changeList(state, listId, (list) => patch(list, { waiting }));

export function addItems(state, { listId, text, batchId }, now) {
  const list = findList(state, listId);
  if (!list) return state;
  const read = readTitles(text, LIMITS.items - list.items.length);
  const added = newItems(read.titles, batchId);
  const edited = editItems(withWaiting(state, listId, undefined), listId, now, (items) => [
    ...items,
    ...added,
  ]);
  return afterReading(withinCapacity(state, edited), listId, read, added);
}

/**
 * The first line renames the item, and any further lines become items after it. The tick vouched for the old words,
 * so it is set aside with them until `finishRenaming`, and comes back if they do.
 */
export function renameItem(state, { listId, itemId, text, batchId }, now) {
  const list = findList(state, listId);
  const item = findItem(list, itemId);
  if (!item) return state;
  const renaming = state.renaming?.item.id === itemId ? state.renaming : setAside(list, { item });
  const original = asItStands(renaming, list);
  const replace = (changed) =>
    editItems({ ...state, renaming }, listId, now, (items) =>
      items.flatMap((other) => (other === item ? changed : other)),
    );
  if (text === original.title) return replace(original);

  const read = readTitles(text, LIMITS.items - list.items.length + 1);
  const [title, ...more] = read.startsRefused ? [item.title, ...read.titles] : read.titles;
  if (list.items.length + more.length > LIMITS.items) throw new Refusal(read.reason);
  const added = newItems(more, batchId);
  const edited = replace([title === original.title ? original : untick({ ...item, title }), ...added]);
  return afterReading(withinCapacity(state, edited), listId, read, added, original);
}

export const takeLeftOver = (state) => patch(state, { leftOver: null });

export const finishRenaming = (state) => patch(state, { renaming: null });

export function deleteItem(state, { listId, itemId }, now) {
  const list = findList(state, listId);
  const item = findItem(list, itemId);
  if (!item) return state;
  if (list.items.length === 1)
    throw new Refusal('A checklist needs one item. Add another before deleting this one.');
  const deleted = editItems(state, listId, now, (items) => items.filter((other) => other !== item));
  return withUndo(deleted, listId, {
    text: `Deleted “${item.title}”.`,
    item,
    index: list.items.indexOf(item),
  });
}

export function moveItem(state, { listId, itemId, to }, now) {
  return editItems(state, listId, now, (items) => {
    const from = items.findIndex((item) => item.id === itemId);
    return from === -1 || from === to ? items : moved(items, from, to);
  });
}

/** Stores what is in the "New item" field, in case the app never comes back to it. */
export function keepWaitingText(state, { listId, text, batchId }) {
  return withinCapacity(state, withWaiting(state, listId, text.trim() ? { text, batchId } : undefined));
}

/** Adds such text at an opening, as leaving the editor would have. What doesn't fit goes on waiting. */
export function addWaitingItems(list) {
  if (!list.waiting) return list;
  const { text, batchId } = list.waiting;
  const { titles, refused } = readList(text, LIMITS.items - list.items.length);
  const added = newItems(titles, `${batchId}.${list.items.length}`);
  return {
    ...list,
    items: [...list.items, ...added].map((item, position) => patch(item, { position })),
    waiting: refused.length ? { text: refused.join('\n'), batchId } : undefined,
  };
}

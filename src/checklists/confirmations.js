// The only rules that give an item a new tick, or take one away at the user's word.
import { mapSame } from '../utils/immutable';
import { toIso } from '../utils/wallClock';
import { ADVANCE_MS, goToItem, showHint, withAdvance, withCursorAt } from './cursor';
import { enabledActions } from './preferences';
import { isComplete, isOutOfTurn, untick } from './progress';
import { afterReset } from './resets';
import { changeList, findItem, findList } from './state';

export const NOT_READY = { text: 'Not confirmed: the next item was still arriving. Tap again.' };

const used = (list, now) => ({ ...list, lastUsedAt: toIso(now), updatedAt: toIso(now) });

function withItem(state, listId, changed, now) {
  const next = changeList(state, listId, (list) => ({
    ...used(list, now),
    items: mapSame(list.items, (item) => (item.id === changed.id ? changed : item)),
    lastTickId: changed.confirmed ? changed.id : list.lastTickId,
  }));
  return withCursorAt(next, changed.id);
}

function advanceAfter(state, list) {
  if (isComplete(list)) return ADVANCE_MS.toSummary;
  return list.sequential || enabledActions(state).includes('autoAdvance') ? ADVANCE_MS.toItem : null;
}

export function confirmItem(state, { listId, itemId, view }, now) {
  const list = findList(state, listId);
  const item = findItem(list, itemId);
  if (!item || item.confirmed || !list.isActive || isOutOfTurn(list, item)) return state;
  if (state.readyAt !== null) return showHint(state, NOT_READY);

  const ticked = withItem(state, listId, { ...item, confirmed: true, confirmedAt: toIso(now) }, now);
  const advance = view === 'button' && advanceAfter(state, findList(ticked, listId));
  return advance ? withAdvance(ticked, advance, now) : ticked;
}

export function unconfirmItem(state, { listId, itemId }, now) {
  const list = findList(state, listId);
  const item = findItem(list, itemId);
  return item?.confirmed && list.isActive ? withItem(state, listId, untick(item), now) : state;
}

export function resetList(state, { listId }, now) {
  if (!findList(state, listId)?.isActive) return state;
  const reset = changeList(state, listId, (list) => used(afterReset(list, now), now));
  return goToItem(reset, { itemId: null });
}

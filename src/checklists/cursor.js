// Where the user is in a checklist: the item on the large button, or the row last acted on.
import { patch } from '../utils/immutable';
import { choose } from './preferences';
import { firstOpenIndex, isComplete } from './progress';
import { shownList } from './tabs';

/** After a confirm that moves the button on: when what follows arrives, and when it takes a tap. */
export const ADVANCE_MS = {
  toItem: { moves: 350, ready: 550 },
  toSummary: { moves: 900, ready: 2000 },
};

const AT_REST = { movesAt: null, readyAt: null, movedOn: null };

export function cursorIndex(state, list) {
  const open = firstOpenIndex(list);
  const index = list.items.findIndex((item) => item.id === state.cursorId);
  const isPastOpen = list.sequential && open !== -1 && index > open;
  return index === -1 || isPastOpen ? Math.max(open, 0) : index;
}

const hasCursor = (state, list) => list.items.some((item) => item.id === state.cursorId);

export const showsSummary = (state, list) =>
  state.preferences.lastViewMode === 'button' && isComplete(list) && !hasCursor(state, list);

/** Puts the cursor on an item with nothing pending. Null is the first open item, or the summary. */
export const withCursorAt = (state, cursorId) => patch(state, { ...AT_REST, cursorId, hint: null });

/** Also has List view bring that item into sight. */
export const goToItem = (state, { itemId }) => ({
  ...withCursorAt(state, itemId),
  bursts: {},
  scrollRequests: state.scrollRequests + 1,
});

export const switchView = (state, { mode }) =>
  withCursorAt(choose(state, { name: 'lastViewMode', value: mode }), null);

/** A swipe, Previous or Next. `by` is 1 or -1, or 0 for a swipe that fell short. */
export function stepCursor(state, { by }) {
  const list = shownList(state);
  if (!list) return state;
  const index = cursorIndex(state, list);
  const afterSwipe = { ...state, bursts: {}, movedOn: null, hint: null };
  if (by > 0 && list.sequential && index === firstOpenIndex(list)) {
    return { ...afterSwipe, hint: { text: 'Confirm this item first' } };
  }
  const target = by && list.items[index + by];
  if (target) return withCursorAt(afterSwipe, target.id);
  return by > 0 && isComplete(list) ? withCursorAt(afterSwipe, null) : afterSwipe;
}

/** The first open item after the one that the user is at, wrapping round to any that were skipped. */
export function nextOpenItem(state, list) {
  const isAtItem = state.preferences.lastViewMode === 'button' || hasCursor(state, list);
  const from = isAtItem && !list.sequential ? cursorIndex(state, list) + 1 : 0;
  return [...list.items.slice(from), ...list.items].find((item) => !item.confirmed);
}

export function withAdvance(state, { moves, ready }, now) {
  return { ...state, movesAt: now + moves, readyAt: now + ready };
}

/** Acts on the deadlines of an advance that have come by `now`. */
export function settleAdvance(state, now) {
  if (state.readyAt === null) return state;
  // A deadline further off than was ever set means that the clock has gone back.
  const hasCome = (deadline) => now >= deadline || state.readyAt - now > ADVANCE_MS.toSummary.ready;
  const list = shownList(state);
  const moves = list && state.movesAt !== null && hasCome(state.movesAt);
  const moved = moves ? { ...state, cursorId: nextOpenItem(state, list)?.id ?? null, movesAt: null } : state;
  return hasCome(state.readyAt) ? { ...moved, movesAt: null, readyAt: null } : moved;
}

/** For the timer that redraws at a deadline, which may fire a moment before the clock says so. */
export const reachDeadline = (state, { deadline }) => settleAdvance(state, deadline);

/** Whether what has just arrived on the large button's spot is still too new to take a tap. */
export const isArriving = (state) => state.movesAt === null && state.readyAt !== null;

export const showHint = (state, { text }) => ({ ...state, hint: { text } });

export const clearHint = (state) => patch(state, { hint: null });

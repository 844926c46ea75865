// Which item the large button shows.
import { patch } from '../utils/immutable';
import { choose } from './preferences';
import { firstOpenIndex } from './progress';
import { shownList } from './tabs';

/** After a confirm the tick is held in view, then the next item arrives. Neither step takes a confirm. */
export const ADVANCE_MS = { holding: 350, arriving: 200 };

export function cursorIndex(state, list) {
  const open = firstOpenIndex(list);
  const index = list.items.findIndex((item) => item.id === state.cursorId);
  const isPastOpen = list.sequential && open !== -1 && index > open;
  return index === -1 || isPastOpen ? Math.max(open, 0) : index;
}

/** Back to the first open item, with nothing pending. */
export const rewound = (state) => patch(state, { cursorId: null, advance: null, hint: null });

export const switchView = (state, { mode }) => rewound(choose(state, { name: 'lastViewMode', value: mode }));

/** A swipe, Previous or Next. `by` is 1 or -1, or 0 for a swipe that fell short. */
export function stepCursor(state, { by }) {
  const list = shownList(state);
  if (!list) return state;
  const index = cursorIndex(state, list);
  const afterSwipe = { ...state, bursts: {}, hint: null };
  if (by > 0 && list.sequential && index === firstOpenIndex(list)) {
    return { ...afterSwipe, hint: { text: 'Confirm this item first' } };
  }
  const target = by && list.items[index + by];
  return target ? { ...afterSwipe, cursorId: target.id, advance: null } : afterSwipe;
}

function nextOpenItem(state, list) {
  const from = list.sequential ? 0 : cursorIndex(state, list);
  return [...list.items.slice(from), ...list.items].find((item) => !item.confirmed);
}

export function continueAdvance(state) {
  const list = shownList(state);
  const next = list && state.advance === 'holding' && nextOpenItem(state, list);
  return patch(state, next ? { cursorId: next.id, advance: 'arriving' } : { advance: null });
}

export const clearHint = (state) => patch(state, { hint: null });

// The only rules that give an item a tick, or take one away at the user's word.
import { mapSame } from '../utils/immutable';
import { toIso } from '../utils/wallClock';
import { rewound } from './cursor';
import { enabledActions } from './preferences';
import { isOutOfTurn, untick } from './progress';
import { cleared } from './resets';
import { changeList, findItem, findList } from './state';

const used = (list, now) => ({ ...list, lastUsedAt: toIso(now), updatedAt: toIso(now) });

function changeItem(state, { listId, itemId }, now, change) {
  const changed = changeList(state, listId, (list) => ({
    ...used(list, now),
    items: mapSame(list.items, (item) => (item.id === itemId ? change(item) : item)),
    // A reset that this very tap brought to light still needs its notice.
    autoReset: list.lastResetAt === toIso(now) ? list.autoReset : undefined,
  }));
  return { ...changed, cursorId: itemId, advance: null, hint: null };
}

export function confirmItem(state, input, now) {
  const list = findList(state, input.listId);
  const item = findItem(list, input.itemId);
  if (!item || item.confirmed || !list.isActive || isOutOfTurn(list, item) || state.advance) return state;

  const ticked = changeItem(state, input, now, () => ({ ...item, confirmed: true, confirmedAt: toIso(now) }));
  const advances =
    input.view === 'button' && (list.sequential || enabledActions(state).includes('autoAdvance'));
  return advances ? { ...ticked, advance: 'holding' } : ticked;
}

export function unconfirmItem(state, input, now) {
  const list = findList(state, input.listId);
  return list?.isActive && findItem(list, input.itemId)?.confirmed
    ? changeItem(state, input, now, untick)
    : state;
}

export function resetList(state, { listId }, now) {
  if (!findList(state, listId)?.isActive) return state;
  return restarted(changeList(state, listId, (list) => used(cleared(list, now), now)));
}

/** Both views go back to the first item. */
export const restarted = (state) => ({ ...rewound(state), rewinds: state.rewinds + 1 });

import { mapSame, patch } from '../utils/immutable';
import { startOfMinute } from '../utils/wallClock';
import { settleFence } from './crossings';
import { goToItem, settleAdvance, withCursorAt } from './cursor';
import { hasPro, newTrial } from './entitlement';
import { addWaitingItems } from './itemEditing';
import { dropUntouchedLists, NO_EDITS } from './library';
import { isComplete } from './progress';
import { settleReset } from './resets';
import { findList } from './state';
import { settleTabs, shownList } from './tabs';
import { settleStamps } from './wrongClock';

/** The trial starts on the first opening, and Welcome stays until there is something to confirm. */
function settleFirstRun(state, now) {
  const { entitlement, unread, checklists } = state;
  if (!state.wasOpened || unread.entitlement || (entitlement && !entitlement.isNewUser)) return state;
  const isNewUser = !unread.checklists && !checklists.some((list) => list.items.length);
  return patch(state, {
    entitlement: patch(entitlement ?? newTrial(now), { isNewUser: isNewUser || undefined }),
  });
}

function afterLastEditing(state) {
  const waits = state.checklists.some((list) => list.waiting);
  return dropUntouchedLists(waits ? { ...state, checklists: state.checklists.map(addWaitingItems) } : state);
}

/** Brings every checklist up to `now`: due resets, the trial's end, and what follows for tabs and fences. */
export function settle(before, now) {
  // An opening waits for the checklists, which may only be read on a later try.
  const isOpening = before.isOpening && !before.unread.checklists;
  const state = settleFirstRun(isOpening ? afterLastEditing(before) : before, now);
  const isPro = hasPro(state.entitlement, now);

  const reset = mapSame(state.checklists, (list) => settleReset(settleStamps(list, now), now, isOpening));
  const tabbed = state.entitlement ? settleTabs(reset, isPro) : reset;
  const checklists = mapSame(tabbed, (list) => settleFence(list, isPro, state.followedIds.includes(list.id)));
  const settled = patch(state, {
    checklists,
    isPro,
    isOpening: state.isOpening && !isOpening,
    now: isPro === state.isPro && startOfMinute(now) === startOfMinute(state.now) ? state.now : now,
  });

  const shown = checklists !== state.checklists && shownList(settled);
  const wasReset = shown && shown.lastResetAt !== findList(state, shown.id).lastResetAt;
  return wasReset ? goToItem(settled, { itemId: null }) : settleAdvance(settled, now);
}

/** A cold start: the app's first time in the foreground since it mounted. */
export const openApp = (state) => ({
  ...withCursorAt(state, null),
  ...NO_EDITS,
  isOpening: true,
  wasOpened: true,
});

/** The device can now move unseen. A finished checklist is found on its summary on the return. */
export function leaveApp(before) {
  const state = { ...before, followedIds: [], hasJustUnlocked: false };
  const list = shownList(state);
  return list && isComplete(list) ? withCursorAt(state, null) : state;
}

/** Has times redrawn, as the zone may have changed within the minute. */
export const refreshClock = (state, _, now) => ({ ...state, now });

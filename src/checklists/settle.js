import { mapSame, patch } from '../utils/immutable';
import { startOfMinute } from '../utils/wallClock';
import { rewound } from './cursor';
import { hasPro, newTrial } from './entitlement';
import { settleFence, settleLeaving } from './fences';
import { dropBlankLists } from './library';
import { settleReset } from './resets';
import { findList } from './state';
import { settleTabs, shownList } from './tabs';
import { restarted } from './ticks';

function startTrial(state, now) {
  if (!state.wasOpened || state.entitlement || state.unread.entitlement) return state;
  return { ...state, entitlement: newTrial(now), isNewUser: !state.unread.checklists };
}

/** Brings every checklist up to `now`: due resets, the trial's end, and what follows for tabs and fences. */
export function settle(before, now) {
  // An opening waits for the checklists, which may only be read on a later try.
  const isOpening = before.isOpening && !before.unread.checklists;
  const state = startTrial(isOpening ? dropBlankLists(before) : before, now);
  const isPro = hasPro(state.entitlement, now);

  const reset = mapSame(state.checklists, (list) => settleReset(list, now, isOpening));
  const tabbed = state.entitlement ? settleTabs(reset, isPro) : reset;
  const checklists = mapSame(tabbed, (list) => settleFence(list, isPro));
  const settled = patch(state, {
    checklists,
    isPro,
    isOpening: state.isOpening && !isOpening,
    isNewUser: state.isNewUser && !checklists.some((list) => list.items.length),
    now: isPro === state.isPro && startOfMinute(now) === startOfMinute(state.now) ? state.now : now,
  });

  const shown = checklists !== state.checklists && shownList(settled);
  const wasReset = shown && shown.lastResetAt !== findList(state, shown.id).lastResetAt;
  return settleLeaving(wasReset ? restarted(settled) : settled);
}

/** A cold start: the app's first time in the foreground since it mounted. */
export const openApp = (state) => ({ ...rewound(state), isOpening: true, wasOpened: true });

/** Has times redrawn, as the zone may have changed within the minute. */
export const refreshClock = (state, _, now) => ({ ...state, now });

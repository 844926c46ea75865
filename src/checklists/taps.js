// What a tap on an item means. Whether a touch is a tap at all is for services/touches.js.
import { confirmItem, NOT_READY, unconfirmItem } from './confirmations';
import { ADVANCE_MS, showHint, withAdvance } from './cursor';
import { isComplete } from './progress';
import { findItem, findList } from './state';

export const BURST_MS = 350;
const TAKE_BACK_MS = 2000;

const withBurst = (state, control, burst) => ({ ...state, bursts: { ...state.bursts, [control]: burst } });

/** Says how to unconfirm, and offers a button for it. The summary waits, as the user is still at this item. */
export function offerUnconfirm(state, { listId, itemId, view }, now) {
  const list = findList(state, listId);
  const text = view === 'list' && list?.sequential ? 'Already confirmed' : 'Double-tap to unconfirm';
  const hinted = { ...state, hint: { text, itemId } };
  return state.movesAt !== null && isComplete(list) ? withAdvance(hinted, ADVANCE_MS.toSummary, now) : hinted;
}

// The burst's first tap may have confirmed the item that had just arrived, so that one opens again too.
function takeBack(state, listId, { takesBackId, confirmedId }, now) {
  const reopen = (next, itemId) => unconfirmItem(next, { listId, itemId }, now);
  const item = findItem(findList(state, listId), takesBackId);
  const reopened = [confirmedId, takesBackId].reduce(reopen, state);
  return item ? showHint(reopened, { text: `Reopened “${item.title}”` }) : reopened;
}

function laterTap(state, input, burst, now) {
  if (burst.unconfirmsId === input.itemId) return unconfirmItem(state, input, now);
  if (burst.takesBackId) return takeBack(state, input.listId, burst, now);
  // The tap that moved the button on was no single tap, so this user's next double-tap confirms as well.
  return { ...state, movedOn: null };
}

function firstTap(state, input, control, now) {
  const { listId, itemId, at, looksConfirmed, isStale } = input;
  if (looksConfirmed) {
    return withBurst(offerUnconfirm(state, input, now), control, { at, unconfirmsId: itemId });
  }
  const { movedOn } = state;
  const takesBackId = movedOn && at - movedOn.at <= TAKE_BACK_MS ? movedOn.itemId : null;
  const next = isStale ? showHint(state, NOT_READY) : confirmItem(state, input, now);
  const confirmedId = findList(next, listId) === findList(state, listId) ? null : itemId;
  const noted = withBurst(next, control, { at, takesBackId, confirmedId });
  return confirmedId && next.movesAt !== null ? { ...noted, movedOn: { itemId, at } } : noted;
}

/**
 * One tap, in either view. `at` is when the finger lifted, and `looksConfirmed` is what the screen showed:
 * a tap aimed at a tick must not confirm just because a reset slipped in under it.
 * A tap `isStale` if the button moved on while the finger was down.
 */
export function tapItem(before, input, now) {
  const { listId, itemId, view, at, looksConfirmed } = input;
  if (view === 'list' && looksConfirmed && findList(before, listId)?.sequential) {
    return offerUnconfirm(before, input, now);
  }
  const live = Object.entries(before.bursts).filter(([, burst]) => Math.abs(at - burst.at) < BURST_MS);
  const state = { ...before, bursts: Object.fromEntries(live) };
  const control = view === 'button' ? view : itemId;
  const burst = state.bursts[control];
  return burst
    ? laterTap(withBurst(state, control, { at }), input, burst, now)
    : firstTap(state, input, control, now);
}

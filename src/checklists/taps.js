import { findList } from './state';
import { confirmItem, unconfirmItem } from './ticks';

export const BURST_MS = 350;

/**
 * One tap, in either view. `at` is when the finger lifted, and `looksConfirmed` is what the screen showed:
 * a tap aimed at a tick must not confirm just because a reset slipped in under it.
 */
export function tapItem(state, input, now) {
  const { listId, itemId, view, at, looksConfirmed } = input;
  if (view === 'list' && looksConfirmed && findList(state, listId)?.sequential) return state;

  const control = view === 'button' ? view : itemId;
  const live = Object.entries(state.bursts).filter(([, burst]) => Math.abs(at - burst.at) < BURST_MS);
  const { [control]: burst, ...others } = Object.fromEntries(live);
  // `unconfirms` names the item that one more tap in this burst would unconfirm.
  const noted = (unconfirms) => ({ ...state, bursts: { ...others, [control]: { at, unconfirms } } });

  if (burst) return burst.unconfirms === itemId ? unconfirmItem(noted(null), input, now) : noted(null);
  if (looksConfirmed) return { ...noted(itemId), hint: { text: 'Double-tap to unconfirm' } };
  return confirmItem(noted(null), input, now);
}

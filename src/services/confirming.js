import { findItem, findList } from '../checklists/state';
import { playConfirmActions } from './feedback';
import { apply, getState } from './store';

/** Applies a rule to an item, and plays the confirm actions if that gave it a tick. */
export function applyToItem(rule, input, animate) {
  const item = () => findItem(findList(getState(), input.listId), input.itemId);
  const before = item();
  apply(rule, input, { isTick: true });
  if (item()?.confirmed && item() !== before) playConfirmActions(animate);
}

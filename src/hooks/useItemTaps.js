import { useRef, useState } from 'react';
import { confirmItem, unconfirmItem } from '../checklists/confirmations';
import { showHint } from '../checklists/cursor';
import { offerUnconfirm, tapItem } from '../checklists/taps';
import { applyToItem } from '../services/confirming';
import { beginPress, DRIFT, endPress, followPress, judgeLift } from '../services/touches';
import { actionProps, onKeys } from '../utils/controls';
import { touchProps } from '../utils/touchEvents';

// On a row, long enough that neither a quick tap nor the start of a scroll is drawn as a press.
const PRESS_SHOWS_MS = { list: 60, button: 0 };
const TOO_LONG = { text: 'Held too long to count. A short tap does it.' };

/**
 * Makes a view the control for an item, by finger, keyboard and screen reader, in either view.
 * `keys` and `actions` add that view's own.
 */
export default function useItemTaps({ listId, item, view, isOutOfTurn, animate, keys, actions }) {
  const held = useRef(null);
  // An id rather than a flag, so that a recycled row doesn't inherit it.
  const [pressedId, setPressedId] = useState(null);

  const send = (rule, input) => applyToItem(rule, { listId, itemId: item.id, view, ...input }, animate);
  const tap = (at) => send(tapItem, { at, looksConfirmed: item.confirmed });
  const tapKey = (event) => (event.repeat ? undefined : tap(event.timeStamp));
  const confirm = () => send(confirmItem);
  const unconfirm = () => item.confirmed && send(isOutOfTurn ? offerUnconfirm : unconfirmItem);
  // Activating is a screen reader's own double-tap, so one is enough either way.
  const activate = item.confirmed ? unconfirm : confirm;

  const cancel = () => endPress(held.current?.press);

  function down(point) {
    cancel();
    if (isOutOfTurn && !item.confirmed) return;
    const press = beginPress(point, DRIFT[view], () => {
      clearTimeout(held.current.timer);
      held.current = null;
      setPressedId(null);
    });
    held.current = press && {
      press,
      itemId: item.id,
      timer: setTimeout(setPressedId, PRESS_SHOWS_MS[view], item.id),
    };
  }

  const isHeldBy = (point) => held.current !== null && held.current.press.id === point.id;
  const move = (point) => isHeldBy(point) && followPress(held.current.press, point);

  function up(point) {
    if (!isHeldBy(point)) return;
    const { press, itemId } = held.current;
    const verdict = judgeLift(press, point, view === 'button' ? view : itemId);
    if (verdict === 'tooLong') send(showHint, TOO_LONG);
    if (verdict !== 'tap') return;
    // A row is recycled, and the button moves on, under a finger that was aimed at another item.
    if (itemId === item.id) tap(point.at);
    else if (view === 'button') send(tapItem, { at: point.at, isStale: true });
  }

  const change = item.confirmed ? { Unconfirm: unconfirm } : { Confirm: confirm };
  return {
    isPressed: pressedId === item.id,
    touchProps: touchProps({ down, move, up, cancel, activate }),
    controlProps: {
      accessible: true,
      tabIndex: 0,
      ...actionProps({ activate, ...change, ...actions }),
      onKeyDown: onKeys({ ' ': tapKey, Enter: tapKey, Backspace: unconfirm, Delete: unconfirm, ...keys }),
      // Some browsers click a button when Space comes up.
      onKeyUp: onKeys({ ' ': () => {} }),
    },
  };
}

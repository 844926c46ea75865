import { useRef, useState } from 'react';
import { tapItem } from '../checklists/taps';
import { confirmItem, unconfirmItem } from '../checklists/ticks';
import { applyToItem } from '../services/confirming';
import { isEcho } from '../services/echoes';
import { actionProps, onKeys } from '../utils/controls';
import { touchProps } from '../utils/touch';

const SLOP = 10;
// Any longer is a thumb resting on the screen.
const LONGEST_TAP_MS = 1500;
// Long enough that neither a quick tap nor the start of a scroll is drawn as a press.
const PRESS_SHOWS_MS = 60;

/**
 * Makes a view the control for an item, by finger, keyboard and screen reader, in either view.
 * `keys` and `actions` add that view's own.
 */
export default function useItemTaps({ listId, item, view, scroll, isDisabled, animate, keys, actions }) {
  const touch = useRef(null);
  // An id rather than a flag, so that a recycled row doesn't inherit it.
  const [pressedId, setPressedId] = useState(null);

  function send(rule, tap) {
    if (!isDisabled) applyToItem(rule, { listId, itemId: item.id, view, ...tap }, animate);
  }
  const tap = (at) => send(tapItem, { at, looksConfirmed: item.confirmed });
  const tapKey = (event) => (event.repeat ? undefined : tap(event.timeStamp));
  const confirm = () => send(confirmItem);
  const unconfirm = () => send(unconfirmItem);
  // Activating is a screen reader's own double-tap, so one is enough either way.
  const activate = item.confirmed ? unconfirm : confirm;

  function cancel() {
    clearTimeout(touch.current?.timer);
    touch.current = null;
    setPressedId(null);
  }

  function down(point) {
    cancel();
    if (isDisabled || scroll.isMoving()) return;
    touch.current = {
      ...point,
      itemId: item.id,
      timer: setTimeout(() => setPressedId(item.id), PRESS_SHOWS_MS),
    };
  }

  function move({ id, x, y }) {
    const start = touch.current;
    if (start && start.id === id && Math.hypot(x - start.x, y - start.y) > SLOP) cancel();
  }

  function up(point) {
    move(point);
    const start = touch.current;
    if (!start || start.id !== point.id) return;
    cancel();
    const isTap = start.itemId === item.id && point.at - start.at < LONGEST_TAP_MS;
    if (isTap && !scroll.isMoving() && !isEcho(point)) tap(point.at);
  }

  const change = item.confirmed ? { unconfirm: ['Unconfirm', unconfirm] } : { confirm: ['Confirm', confirm] };
  return {
    isPressed: pressedId === item.id,
    props: {
      accessible: true,
      tabIndex: 0,
      ...touchProps({ down, move, up, cancel, activate }),
      ...actionProps({ activate: [undefined, activate], ...change, ...actions }),
      onKeyDown: onKeys({ ' ': tapKey, Enter: tapKey, Backspace: unconfirm, Delete: unconfirm, ...keys }),
      // Some browsers click a button when Space comes up.
      onKeyUp: onKeys({ ' ': () => {} }),
    },
  };
}

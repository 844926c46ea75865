export function pointOf({ nativeEvent }) {
  const { pointerId, pageX, pageY, timeStamp } = nativeEvent;
  return { id: pointerId, x: pageX, y: pageY, at: timeStamp };
}

const SAME_PRESS_MS = 100;
let lastPointerUpAt = -Infinity;

/** View props that report each finger or the mouse, and a screen reader's activation. */
export const touchProps = ({ down, move, up, cancel, activate }) => ({
  onPointerDown: (event) => event.button === 0 && down(pointOf(event)),
  onPointerMove: (event) => move(pointOf(event)),
  onPointerUp(event) {
    lastPointerUpAt = event.timeStamp;
    up(pointOf(event));
  },
  // Spares the mouse events that a browser makes up after a touch.
  onTouchEnd: (event) => event.cancelable && event.preventDefault(),
  onPointerCancel: cancel,
  onPointerLeave: cancel,
  // Screen readers send a click with no click count, and some send pointer events before it.
  onClick: (event) => event.detail === 0 && event.timeStamp - lastPointerUpAt > SAME_PRESS_MS && activate(),
});

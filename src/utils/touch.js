export function pointOf({ nativeEvent }) {
  const { identifier, pageX, pageY, timestamp } = nativeEvent;
  return { id: identifier, x: pageX, y: pageY, at: timestamp };
}

/** View props that report each finger, and a screen reader's activation. */
export const touchProps = ({ down, move, up, cancel, activate }) => ({
  onTouchStart: (event) => down(pointOf(event)),
  onTouchMove: (event) => move(pointOf(event)),
  onTouchEnd: (event) => up(pointOf(event)),
  onTouchCancel: cancel,
  onAccessibilityTap: activate,
});

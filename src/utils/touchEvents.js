const pointAt = ({ identifier, pageX, pageY, timestamp }) => ({
  id: identifier,
  x: pageX,
  y: pageY,
  at: timestamp,
});

export const pointOf = (event) => pointAt(event.nativeEvent);

// The event's own fields can be another finger's, so only its lists are read. iOS lists the view's fingers.
// Android sends every later finger to the first one's view, wherever it landed, so there only a first finger is ours.
function landedHere({ changedTouches, targetTouches, touches }) {
  const own = targetTouches ?? (touches.length === 1 ? touches : []);
  return changedTouches.filter(({ identifier }) => own.some((touch) => touch.identifier === identifier));
}

/** View props that report each finger, and a screen reader's activation. */
export const touchProps = ({ down, move, up, cancel, activate }) => ({
  onTouchStart: ({ nativeEvent }) => landedHere(nativeEvent).map(pointAt).forEach(down),
  onTouchMove: ({ nativeEvent }) => nativeEvent.changedTouches.map(pointAt).forEach(move),
  onTouchEnd: ({ nativeEvent }) => nativeEvent.changedTouches.map(pointAt).forEach(up),
  onTouchCancel: cancel,
  onAccessibilityTap: activate,
});

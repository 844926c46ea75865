// A button can vanish between the two taps of a double-tap, leaving the second to land on whatever was beneath.
import { BURST_MS } from '../checklists/taps';

const SAME_SPOT = 24;

let lastPress = null;

export function notePress(point) {
  lastPress = point;
}

/** Whether a tap only repeats the last press of a button. A run of such taps stays one burst. */
export function isEcho(point) {
  const echoes =
    lastPress !== null &&
    Math.abs(point.at - lastPress.at) < BURST_MS &&
    Math.hypot(point.x - lastPress.x, point.y - lastPress.y) < SAME_SPOT;
  if (echoes) lastPress = point;
  return echoes;
}

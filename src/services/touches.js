// Decides whether a touch counts, for every control. What a tap on an item then means is for checklists/taps.js.
import { BURST_MS } from '../checklists/taps';

/** How far a finger may drift and still tap. A row gives way sooner, to scrolling. */
export const DRIFT = { button: 24, list: 10 };
export const SAME_SPOT = 24;

// Any longer is a thumb resting on the screen.
const LONGEST_TAP_MS = 1500;
// Fingers that land further apart than this aren't tapping together.
const TOGETHER_MS = 150;
const GRAB_FINGERS = 3;
const AT_REST_MS = 150;
const FLING_OVER_MS = 500;

const presses = new Set();
const shieldListeners = new Set();
const scroll = { offset: 0, pushedAt: -Infinity, movedAt: -Infinity };
let lastLandingAt = -Infinity;
let lastTap = null;

const distance = (a, b) => Math.hypot(a.x - b.x, a.y - b.y);

const isGliding = () => performance.now() - scroll.movedAt < AT_REST_MS;

/**
 * Notes a tap, and tells whether it counts. The rest of a double-tap doesn't, as what it was aimed at may have gone,
 * unless it is still on the same `control`. Only controls that take repeats name themselves.
 */
export function countsAsTap(point, control = null) {
  const continues =
    lastTap && Math.abs(point.at - lastTap.at) < BURST_MS && distance(point, lastTap) < SAME_SPOT;
  const counts = !continues || (control !== null && control === lastTap.control);
  lastTap = { ...point, control: counts ? control : null };
  // A key or a screen reader presses with no position.
  const spot = lastTap.control === null && point.x > 0 ? point : null;
  shieldListeners.forEach((listener) => listener(spot));
  return counts;
}

/** Calls back with the spot whose next tap won't count, or null. A text field takes touches without asking. */
export function onSpotToShield(listener) {
  shieldListeners.add(listener);
  return () => shieldListeners.delete(listener);
}

/** A finger came down on an item. `onOver` comes when it lifts or can no longer count. Null if it stops a scroll. */
export function beginPress(point, drift, onOver) {
  if (isGliding()) return null;
  const press = { ...point, drift, onOver, landedAt: performance.now() };
  presses.add(press);
  return press;
}

export function endPress(press) {
  if (presses.delete(press)) press.onOver();
}

export function followPress(press, point) {
  if (distance(press, point) > press.drift) endPress(press);
}

/** The finger lifted: 'tap', 'tooLong', or null for a touch that was no tap. */
export function judgeLift(press, point, control) {
  followPress(press, point);
  if (!presses.has(press)) return null;
  endPress(press);
  if (point.at - press.at >= LONGEST_TAP_MS) return 'tooLong';
  return !isGliding() && countsAsTap(point, control) ? 'tap' : null;
}

/** For the view that holds the whole app, which hears of every finger after the view that it landed on. */
export const allFingersProps = {
  onTouchStart({ nativeEvent }) {
    lastLandingAt = performance.now();
    if (nativeEvent.touches.length >= GRAB_FINGERS) presses.forEach(endPress);
  },
  // A finger that stays down through another's whole tap is holding the phone.
  onTouchEnd: () =>
    presses.forEach((press) => lastLandingAt - press.landedAt > TOGETHER_MS && endPress(press)),
};

function push() {
  scroll.pushedAt = performance.now();
}

/** Call before the app scrolls by itself. That is a jump, so no touch is needed to stop it. */
export function noteOwnScroll() {
  scroll.pushedAt = -Infinity;
}

/** For a list of items. Only a scroll that follows a push is a glide. */
export const glideProps = {
  onScroll({ nativeEvent: { contentOffset } }) {
    if (contentOffset.y !== scroll.offset && performance.now() - scroll.pushedAt < FLING_OVER_MS) {
      push();
      scroll.movedAt = scroll.pushedAt;
    }
    scroll.offset = contentOffset.y;
  },
  onTouchMove: push,
  onScrollBeginDrag: push,
  onScrollEndDrag: push,
  scrollEventThrottle: 16,
};

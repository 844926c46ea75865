import { useState } from 'react';
import { BURST_MS } from '../checklists/taps';

const AT_REST_MS = 150;
const FLING_OVER_MS = 500;

function createGuard() {
  let offset = 0;
  let pushedAt = -Infinity;
  let movedAt = -Infinity;
  let touchedAt = -Infinity;
  let hasJumped = false;
  const isInBurst = () => performance.now() - touchedAt < BURST_MS;

  const push = () => {
    pushedAt = performance.now();
  };

  // Only a scroll that follows a push counts: the browser's own jump to a focused row has no touch that stops it.
  function onScroll({ nativeEvent: { contentOffset } }) {
    if (contentOffset.y !== offset && performance.now() - pushedAt < FLING_OVER_MS) {
      push();
      movedAt = pushedAt;
    }
    offset = contentOffset.y;
  }

  function touch() {
    hasJumped &&= isInBurst();
    touchedAt = performance.now();
  }

  return {
    /** Call before the app scrolls. The rest of a burst would land on another row, so it is void. */
    jump() {
      push();
      hasJumped = true;
    },
    isMoving: () => performance.now() - movedAt < AT_REST_MS || (hasJumped && isInBurst()),
    props: {
      onScroll,
      onTouchStart: touch,
      onPointerDown: touch,
      onTouchMove: push,
      onScrollBeginDrag: push,
      onScrollEndDrag: push,
      scrollEventThrottle: 16,
    },
  };
}

/** Tells whether a scroll view is still gliding, so that the touch that stops it isn't taken for a tap. */
export default function useScrollGuard() {
  return useState(createGuard)[0];
}

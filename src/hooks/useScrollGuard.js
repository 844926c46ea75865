import { useState } from 'react';

const AT_REST_MS = 150;
const FLING_OVER_MS = 500;

function createGuard() {
  let offset = 0;
  let pushedAt = -Infinity;
  let movedAt = -Infinity;

  const push = () => {
    pushedAt = performance.now();
  };

  // Only a scroll that follows a push counts: a jump to a row has no touch that stops it.
  function onScroll({ nativeEvent: { contentOffset } }) {
    if (contentOffset.y !== offset && performance.now() - pushedAt < FLING_OVER_MS) {
      push();
      movedAt = pushedAt;
    }
    offset = contentOffset.y;
  }

  return {
    push,
    isMoving: () => performance.now() - movedAt < AT_REST_MS,
    props: {
      onScroll,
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

import { useLayoutEffect, useMemo, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import Animated, { makeMutable, useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { ADVANCE_MS } from '../checklists/cursor';
import { DRIFT } from '../services/touches';
import GestureArea from './GestureArea';
import steadyFrame from './steadyFrame';

const FAR_ENOUGH = 56;
const FAST_ENOUGH = 500;
const SETTLE = { duration: ADVANCE_MS.toItem.ready - ADVANCE_MS.toItem.moves };

// One for the app, as it shows one large button at a time.
const dragX = makeMutable(0);

const useDragStyle = () => useAnimatedStyle(() => ({ transform: [{ translateX: dragX.value }] }));

/**
 * Follows a sideways drag, and reports its end as 1 (forward), -1 or 0.
 * A new `index` slides in from where it lay, `pitch` away.
 */
export const SwipeCard = steadyFrame(function SwipeCard({ index, pitch, onDrag, onSwipe, children }) {
  const pan = useMemo(
    () =>
      Gesture.Pan()
        .withTestId('swipe')
        .activeOffsetX([-DRIFT.button, DRIFT.button])
        .onStart(() => scheduleOnRN(onDrag))
        .onUpdate((event) => dragX.set(event.translationX))
        .onEnd(({ translationX, velocityX }, isFinished) => {
          const isFlick = Math.abs(velocityX) > FAST_ENOUGH && velocityX * translationX > 0;
          const counts = isFinished && (isFlick || Math.abs(translationX) > FAR_ENOUGH);
          dragX.set(withTiming(0, SETTLE));
          scheduleOnRN(onSwipe, counts ? -Math.sign(translationX) : 0);
        }),
    [onDrag, onSwipe],
  );

  const shown = useRef(index);
  useLayoutEffect(() => {
    if (index === shown.current) return;
    dragX.set(dragX.get() + Math.sign(index - shown.current) * pitch);
    dragX.set(withTiming(0, SETTLE));
    shown.current = index;
  }, [index, pitch]);
  // A card that goes in mid-drag must not leave the next one off centre.
  useLayoutEffect(() => () => dragX.set(0), []);

  return (
    <GestureArea gesture={pan}>
      <Animated.View style={[styles.card, useDragStyle()]}>{children}</Animated.View>
    </GestureArea>
  );
});

/** Moves with the card. */
export function SwipeNeighbours({ children }) {
  return (
    <Animated.View aria-hidden style={[styles.neighbours, useDragStyle()]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
  neighbours: { ...StyleSheet.absoluteFillObject, pointerEvents: 'none' },
});

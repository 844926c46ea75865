import { useLayoutEffect, useMemo, useRef } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { ADVANCE_MS } from '../checklists/cursor';
import DragArea from './DragArea';

const START = 12;
const FAR_ENOUGH = 56;
const FAST_ENOUGH = 500;
const ENTRY = 72;
const SETTLE = { duration: ADVANCE_MS.arriving };

/** Follows a sideways drag and reports it as 1 (forward), -1 or 0. A new `index` slides in from its side. */
export default function SwipeCard({ index, onSwipe, style, children }) {
  const x = useSharedValue(0);

  const pan = useMemo(
    () =>
      Gesture.Pan()
        .withTestId('swipe')
        .activeOffsetX([-START, START])
        .onUpdate((event) => x.set(event.translationX))
        .onEnd(({ translationX, velocityX }, isFinished) => {
          const isFlick = Math.abs(velocityX) > FAST_ENOUGH && velocityX * translationX > 0;
          const counts = isFinished && (isFlick || Math.abs(translationX) > FAR_ENOUGH);
          x.set(withTiming(0, SETTLE));
          scheduleOnRN(onSwipe, counts ? -Math.sign(translationX) : 0);
        }),
    [x, onSwipe],
  );

  const shown = useRef(index);
  useLayoutEffect(() => {
    if (index === shown.current) return;
    x.set(Math.sign(index - shown.current) * ENTRY);
    x.set(withTiming(0, SETTLE));
    shown.current = index;
  }, [index, x]);

  const motion = useAnimatedStyle(() => ({ transform: [{ translateX: x.value }] }));
  return (
    <DragArea gesture={pan} isSideways>
      <Animated.View style={[style, motion]}>{children}</Animated.View>
    </DragArea>
  );
}

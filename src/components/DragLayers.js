// Clear layers that lie over a control and give it a drag. They join after it is drawn, and leave its taps alone.
import { useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import GestureArea from './GestureArea';

function Layer({ gesture, isSideways }) {
  return (
    <GestureArea gesture={gesture} isSideways={isSideways}>
      <View collapsable={false} style={StyleSheet.absoluteFill} />
    </GestureArea>
  );
}

/** Reports the `x` of a tap or a sideways drag. */
export function SlideLayer({ onSlide }) {
  const latest = useRef();
  latest.current = onSlide;
  const gesture = useMemo(() => {
    const follow = ({ x }) => latest.current(x);
    return Gesture.Race(
      Gesture.Pan()
        .runOnJS(true)
        .activeOffsetX([-4, 4])
        .failOffsetY([-12, 12])
        .onUpdate(follow)
        .onEnd(follow),
      Gesture.Tap().runOnJS(true).maxDistance(8).onEnd(follow),
    );
  }, []);
  return <Layer gesture={gesture} isSideways />;
}

/** Drags the row `id` with the `controls` of `useReorder`. `onEnd` must be stable. */
export function ReorderLayer({ id, controls, onEnd }) {
  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .minDistance(4)
        .onBegin((event) => controls.grab(id, event.absoluteY))
        .onUpdate((event) => controls.dragTo(event.absoluteY))
        .onEnd((event, isFinished) => {
          onEnd();
          if (isFinished) controls.drop(event.absoluteY);
        })
        .onFinalize(controls.release),
    [controls, id, onEnd],
  );
  return <Layer gesture={gesture} />;
}

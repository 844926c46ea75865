import { useImperativeHandle } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import steadyFrame from './steadyFrame';

const PLAY_MS = 340;

/** `ref.play(id)` runs a confirm animation on the circle that it holds. */
function ConfirmEffect({ ref, rippleColor, children }) {
  const effect = useSharedValue(null);
  const progress = useSharedValue(1);

  // Under reduced motion, Reanimated jumps to the end, where every effect is at rest.
  useImperativeHandle(ref, () => ({
    play(id) {
      effect.set(id);
      progress.set(0);
      progress.set(withTiming(1, { duration: PLAY_MS }));
    },
  }));

  const markMotion = useAnimatedStyle(() => ({
    transform: [
      { scale: effect.value === 'pop' ? 1 + 0.35 * Math.sin(progress.value * Math.PI) : 1 },
      { rotate: `${effect.value === 'spin' ? (progress.value - 1) * 360 : 0}deg` },
    ],
  }));
  const rippleMotion = useAnimatedStyle(() => {
    const spread = effect.value === 'ripple' ? progress.value : 1;
    return { opacity: 0.5 * (1 - spread), transform: [{ scale: spread < 1 ? 1 + 1.5 * spread : 1 }] };
  });

  return (
    <View>
      <Animated.View style={[styles.ripple, { backgroundColor: rippleColor }, rippleMotion]} />
      <Animated.View testID="confirm-mark" style={markMotion}>
        {children}
      </Animated.View>
    </View>
  );
}

export default steadyFrame(ConfirmEffect);

const styles = StyleSheet.create({ ripple: { ...StyleSheet.absoluteFillObject, borderRadius: 999 } });

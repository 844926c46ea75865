import { StyleSheet, View } from 'react-native';
import TickMark from '../TickMark';
import useMotion from '../useMotion';

/** The ring on the large button, holding a tick of `tickColor` once confirmed. `ref.play(id)` animates it. */
export default function ConfirmMark({ ref, size, color, tickColor, rippleColor }) {
  const motion = useMotion();
  const circle = { width: size, height: size, borderRadius: size / 2 };
  const ring = (
    <View style={[styles.ring, circle, { borderColor: color }, tickColor && { backgroundColor: color }]}>
      {tickColor && <TickMark size={size} color={tickColor} />}
    </View>
  );
  if (!motion) return ring;
  return (
    <motion.ConfirmEffect ref={ref} rippleColor={rippleColor}>
      {ring}
    </motion.ConfirmEffect>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center', borderWidth: 4 },
});

import { StyleSheet, View } from 'react-native';
import { useColors, useStyles } from '../hooks/useTheme';
import { clamp } from '../utils/immutable';
import TickMark from './TickMark';

const SIZE = 48;

/** Each half of the ring is a window, and a half ring turns into it. */
export default function ProgressRing({ fraction }) {
  const [styles, colors] = [useStyles(sheet), useColors()];
  return (
    <View aria-hidden style={styles.box}>
      <View style={styles.track} />
      {[0, 1].map((half) => (
        <View key={half} style={[styles.layer, half === 1 && styles.flipped]}>
          <View style={styles.window}>
            <View
              style={[
                styles.turner,
                { transform: [{ rotate: `${clamp(fraction * 360 - half * 180, 0, 180)}deg` }] },
              ]}
            >
              <View style={styles.halfRing}>
                <View style={styles.ring} />
              </View>
            </View>
          </View>
        </View>
      ))}
      {fraction === 1 && <TickMark size={SIZE * 0.7} color={colors.done} />}
    </View>
  );
}

const square = { position: 'absolute', top: 0, left: 0, width: SIZE, height: SIZE };
const circle = { ...square, borderRadius: SIZE / 2, borderWidth: 6 };

const sheet = (colors) =>
  StyleSheet.create({
    box: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
    track: { ...circle, borderColor: colors.tint },
    layer: square,
    flipped: { transform: [{ rotate: '180deg' }] },
    window: { ...square, left: SIZE / 2, width: SIZE / 2, overflow: 'hidden' },
    turner: { ...square, left: -SIZE / 2 },
    halfRing: { ...square, width: SIZE / 2, overflow: 'hidden' },
    ring: { ...circle, borderColor: colors.done },
  });

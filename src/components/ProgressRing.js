import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors, useStyles } from '../hooks/useTheme';
import { clamp } from '../utils/immutable';
import TickMark from './TickMark';

const SIZE = 48;

const HalfRing = memo(function HalfRing() {
  const styles = useStyles(sheet);
  return (
    <View style={styles.halfRing}>
      <View style={styles.ring} />
    </View>
  );
});

// A window on one side of the ring, which a half ring turns into.
const Side = memo(function Side({ isLeft, degrees }) {
  const styles = useStyles(sheet);
  return (
    <View style={[styles.window, isLeft && styles.left]}>
      <View style={[styles.turner, { transform: [{ rotate: `${degrees}deg` }] }]}>
        <HalfRing />
      </View>
    </View>
  );
});

export default function ProgressRing({ fraction }) {
  const [styles, colors] = [useStyles(sheet), useColors()];
  const degrees = fraction * 360;
  return (
    <View aria-hidden style={styles.box}>
      <View style={styles.track} />
      <Side degrees={clamp(degrees, 0, 180)} />
      <Side isLeft degrees={clamp(degrees - 180, 0, 180)} />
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
    window: { ...square, left: SIZE / 2, width: SIZE / 2, overflow: 'hidden' },
    left: { left: 0, transform: [{ rotate: '180deg' }] },
    turner: { ...square, left: -SIZE / 2 },
    halfRing: { ...square, width: SIZE / 2, overflow: 'hidden' },
    ring: { ...circle, borderColor: colors.done },
  });

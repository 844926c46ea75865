import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors, useStyles } from '../../hooks/useTheme';
import { clamp } from '../../utils/immutable';
import TickMark from '../TickMark';

const SIZE = 40;

const HalfRing = memo(function HalfRing({ tone }) {
  const styles = useStyles(sheet);
  return (
    <View style={styles.halfRing}>
      <View style={styles[tone]} />
    </View>
  );
});

// A window on one side of the ring, which a half ring turns into.
const Side = memo(function Side({ isLeft, degrees, tone }) {
  const styles = useStyles(sheet);
  if (degrees === 0) return null;
  return (
    <View style={[styles.window, isLeft && styles.left]}>
      <View style={[styles.turner, { transform: [{ rotate: `${degrees}deg` }] }]}>
        <HalfRing tone={tone} />
      </View>
    </View>
  );
});

const arc = (fraction, tone) => (
  <>
    <Side tone={tone} degrees={clamp(fraction * 360, 0, 180)} />
    <Side tone={tone} isLeft degrees={clamp(fraction * 360 - 180, 0, 180)} />
  </>
);

/** `confirmed` of the ring is filled. The `fresh` part of that is green, and the rest quiet. */
export default function ProgressRing({ confirmed, fresh }) {
  const [styles, colors] = [useStyles(sheet), useColors()];
  return (
    <View aria-hidden style={styles.box}>
      <View style={styles.track} />
      {confirmed > fresh && arc(confirmed, 'old')}
      {arc(fresh, 'fresh')}
      {confirmed === 1 && <TickMark size={SIZE * 0.7} color={fresh === 1 ? colors.done : colors.old} />}
    </View>
  );
}

const square = { position: 'absolute', top: 0, left: 0, width: SIZE, height: SIZE };
const circle = { ...square, borderRadius: SIZE / 2, borderWidth: 5 };

const sheet = (colors) =>
  StyleSheet.create({
    box: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
    track: { ...circle, borderColor: colors.tint },
    window: { ...square, left: SIZE / 2, width: SIZE / 2, overflow: 'hidden' },
    left: { left: 0, transform: [{ rotate: '180deg' }] },
    turner: { ...square, left: -SIZE / 2 },
    halfRing: { ...square, width: SIZE / 2, overflow: 'hidden' },
    fresh: { ...circle, borderColor: colors.done },
    old: { ...circle, borderColor: colors.outline },
  });

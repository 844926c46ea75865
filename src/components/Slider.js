import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStyles } from '../hooks/useTheme';
import { actionProps, onKeys } from '../utils/controls';
import { clamp } from '../utils/immutable';
import { TARGET } from '../utils/theme';
import useMotion from './useMotion';

const KNOB = 28;

export default function Slider({ label, valueText, value, min, max, step, onChange }) {
  const styles = useStyles(sheet);
  const motion = useMotion();
  const [length, setLength] = useState(0);

  const set = (wanted) => onChange(clamp(Math.round(wanted / step) * step, min, max));
  const follow = (x) => length > 0 && set(min + ((x - KNOB / 2) / length) * (max - min));
  const [less, more] = [() => set(value - step), () => set(value + step)];
  const filled = clamp((value - min) / (max - min), 0, 1) * length;

  return (
    <View
      accessible
      tabIndex={0}
      // Not `role`: VoiceOver adjusts only what is "adjustable", which the web takes for a slider.
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuemin={min}
      aria-valuemax={max}
      aria-valuenow={value}
      aria-valuetext={valueText}
      {...actionProps({ increment: more, decrement: less })}
      onKeyDown={onKeys({ ArrowLeft: less, ArrowDown: less, ArrowRight: more, ArrowUp: more })}
      onLayout={(event) => setLength(event.nativeEvent.layout.width - KNOB)}
      style={styles.target}
    >
      <View style={styles.track}>
        <View style={[styles.fill, { width: filled }]} />
      </View>
      <View style={[styles.knob, { left: filled }]} />
      {motion && <motion.SlideLayer onSlide={follow} />}
    </View>
  );
}

const sheet = (colors) =>
  StyleSheet.create({
    target: { height: TARGET, justifyContent: 'center' },
    track: { height: 6, marginHorizontal: KNOB / 2, borderRadius: 3, backgroundColor: colors.tint },
    fill: { height: 6, borderRadius: 3, backgroundColor: colors.primary },
    knob: {
      position: 'absolute',
      width: KNOB,
      height: KNOB,
      borderRadius: KNOB / 2,
      backgroundColor: colors.primary,
    },
  });

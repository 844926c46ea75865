import { StyleSheet, View } from 'react-native';
import { useColors, useStyles } from '../../hooks/useTheme';
import { TICK_TONES } from '../../utils/theme';
import TickMark from '../TickMark';

const SIZE = 28;

/** `look` is a tick's standing, or 'waiting' for an item out of turn. */
export default function TickBox({ look }) {
  const [styles, colors] = [useStyles(sheet), useColors()];
  const tones = TICK_TONES[look];
  return (
    <View style={[styles.box, styles[look]]}>
      {tones && <TickMark size={SIZE} color={colors[tones.onFill]} />}
    </View>
  );
}

const sheet = (colors) =>
  StyleSheet.create({
    box: {
      width: SIZE,
      height: SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: 8,
      borderWidth: 2,
      borderColor: colors.primary,
    },
    fresh: { borderColor: colors.mint, backgroundColor: colors.mint },
    old: { borderColor: colors.old, backgroundColor: colors.old },
    waiting: { borderColor: colors.outline, borderStyle: 'dashed' },
  });

import { StyleSheet, View } from 'react-native';
import { useStyles } from '../hooks/useTheme';
import AppText from './AppText';
import Touchable from './Touchable';

export default function Toggle({ label, value, onChange, style, ...props }) {
  const styles = useStyles(sheet);
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={[styles.row, style]}
      {...props}
    >
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={styles.knob} />
      </View>
      <AppText>{label}</AppText>
    </Touchable>
  );
}

const sheet = (colors) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-start', gap: 10 },
    track: { width: 46, padding: 3, borderRadius: 14, backgroundColor: colors.outline },
    trackOn: { alignItems: 'flex-end', backgroundColor: colors.primary },
    knob: { width: 22, height: 22, borderRadius: 11, backgroundColor: colors.card },
  });

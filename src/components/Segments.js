import { StyleSheet, View } from 'react-native';
import { useStyles } from '../hooks/useTheme';
import AppText from './AppText';
import Touchable from './Touchable';

/** Tabs drawn by hand, from `[{ id, name }]`. */
export default function Segments({ label, options, value, onChange, style }) {
  const styles = useStyles(sheet);
  const isCrowded = options.length > 3;
  return (
    <View role="tablist" aria-label={label} style={[styles.bar, style]}>
      {options.map(({ id, name }) => (
        <Touchable
          key={id}
          role="tab"
          aria-selected={id === value}
          onPress={() => onChange(id)}
          style={[styles.segment, id === value && styles.chosen]}
        >
          <AppText
            size={isCrowded ? 12 : 14}
            bold
            centered
            inBar
            numberOfLines={2}
            tone={id === value ? 'onPrimary' : 'primary'}
          >
            {name}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const sheet = (colors) =>
  StyleSheet.create({
    bar: { flexDirection: 'row', borderRadius: 12, backgroundColor: colors.tint },
    segment: { flex: 1, maxWidth: '50%', borderRadius: 12, paddingHorizontal: 3 },
    chosen: { backgroundColor: colors.primary },
  });

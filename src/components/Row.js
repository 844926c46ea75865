import { StyleSheet, View } from 'react-native';

export default function Row({ wrap, spread, style, ...props }) {
  return <View style={[styles.row, wrap && styles.wrap, spread && styles.spread, style]} {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});

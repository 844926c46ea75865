import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors, useStyles } from '../hooks/useTheme';
import { column } from '../utils/theme';

export default function HeaderBand({ children }) {
  const [styles, colors] = [useStyles(sheet), useColors()];
  const { top } = useSafeAreaInsets();
  return (
    <LinearGradient colors={colors.gradient} style={[styles.band, { paddingTop: top + 6 }]}>
      <View style={styles.card}>{children}</View>
    </LinearGradient>
  );
}

const sheet = (colors) =>
  StyleSheet.create({
    band: {
      paddingHorizontal: 12,
      paddingBottom: 8,
      borderBottomLeftRadius: 24,
      borderBottomRightRadius: 24,
    },
    card: {
      ...column,
      maxWidth: column.maxWidth - 24,
      paddingHorizontal: 4,
      paddingVertical: 3,
      borderRadius: 18,
      backgroundColor: colors.card,
      boxShadow: `0 4px 12px ${colors.deep[0]}33`,
    },
  });

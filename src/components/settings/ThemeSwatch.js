import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { palette } from '../../utils/theme';

export default function ThemeSwatch({ theme }) {
  return <LinearGradient colors={palette(theme, 'light').gradient} style={styles.swatch} />;
}

const styles = StyleSheet.create({ swatch: { width: 20, height: 20, borderRadius: 10 } });

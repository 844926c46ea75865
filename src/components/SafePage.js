import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStyles } from '../hooks/useTheme';

/** Fills the screen, clear of the home bar and side notches. The header sees to the top, and a bar to the bottom. */
export default function SafePage({ endsInBar, children }) {
  const styles = useStyles(sheet);
  const { left, right, bottom } = useSafeAreaInsets();
  return (
    <View
      style={[styles.page, { paddingLeft: left, paddingRight: right, paddingBottom: endsInBar ? 0 : bottom }]}
    >
      {children}
    </View>
  );
}

const sheet = (colors) => StyleSheet.create({ page: { flex: 1, backgroundColor: colors.page } });

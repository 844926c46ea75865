import { StyleSheet, View } from 'react-native';
import { useIsShortScreen } from '../hooks/useShortScreen';
import { column } from '../utils/theme';
import BannerLine from './BannerLine';

/** Shows the first of `banners`, and a second where there is room. The rest wait their turn. */
export default function BannerTray({ banners }) {
  const shown = banners.slice(0, useIsShortScreen() ? 1 : 2);
  if (!shown.length) return null;
  return (
    <View style={styles.tray}>
      {shown.map((banner) => (
        <BannerLine key={banner.text} {...banner} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ tray: { ...column, gap: 4, paddingHorizontal: 12, paddingBottom: 4 } });

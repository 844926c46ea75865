import { ScrollView, StyleSheet } from 'react-native';
import { column } from '../utils/theme';
import Banner from './Banner';

/** Holds those of `banners` that have text, and scrolls rather than crowd out the screen. */
export default function BannerTray({ banners }) {
  const shown = banners.filter((banner) => banner.text);
  if (!shown.length) return null;
  return (
    <ScrollView style={styles.tray} contentContainerStyle={styles.content}>
      {shown.map((banner) => (
        <Banner key={banner.text} {...banner} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  tray: { ...column, flexGrow: 0, flexShrink: 0, maxHeight: '30%' },
  content: { gap: 6, paddingHorizontal: 12, paddingVertical: 6 },
});

import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { shownList } from '../checklists/tabs';
import BannerTray from '../components/BannerTray';
import BottomBar from '../components/home/BottomBar';
import ButtonView from '../components/home/ButtonView';
import ChecklistTabs from '../components/home/ChecklistTabs';
import EmptyHome from '../components/home/EmptyHome';
import HomeHeader from '../components/home/HomeHeader';
import ListView from '../components/home/ListView';
import SafePage from '../components/SafePage';
import { loadMotion } from '../components/useMotion';
import { useHomeBanners } from '../hooks/useBanners';
import { useStore } from '../hooks/useStore';
import useWarmUp from '../hooks/useWarmUp';
import { column } from '../utils/theme';

export default function ChecklistScreen() {
  const [listId, hasItems, mode] = useStore((state) => {
    const list = shownList(state);
    return [list?.id, list?.items.length > 0, state.preferences.lastViewMode];
  });
  const banners = <BannerTray banners={useHomeBanners()} />;
  const { width, height } = useWindowDimensions();
  useWarmUp(loadMotion);

  if (!hasItems) {
    return (
      <SafePage>
        <HomeHeader listId={listId} />
        <EmptyHome listId={listId} />
        {banners}
        <View style={styles.tabs}>
          <ChecklistTabs listId={listId} />
        </View>
      </SafePage>
    );
  }

  // On a phone held sideways, the bars stand beside the items rather than squeeze them.
  const isSideways = width > height && height < 520;
  const bar = <BottomBar listId={listId} mode={mode} />;
  return (
    <SafePage endsInBar>
      <View style={[styles.fill, isSideways && styles.columns]}>
        <View style={isSideways && styles.side}>
          <HomeHeader listId={listId} />
          {isSideways && bar}
        </View>
        <View style={styles.fill}>
          <View style={styles.items}>
            {mode === 'list' ? <ListView listId={listId} /> : <ButtonView key={listId} listId={listId} />}
          </View>
          {/* Below the items, a banner that comes or goes moves no row. */}
          {banners}
          {!isSideways && bar}
        </View>
      </View>
    </SafePage>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  items: { ...column, flex: 1 },
  tabs: { ...column, paddingHorizontal: 12, paddingBottom: 6 },
  columns: { flexDirection: 'row' },
  side: { width: '44%', minWidth: 300, justifyContent: 'space-between' },
});

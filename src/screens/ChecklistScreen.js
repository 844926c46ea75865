import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { shownList } from '../checklists/tabs';
import BannerTray from '../components/BannerTray';
import ChecklistTabs from '../components/ChecklistTabs';
import HomeHeader from '../components/HomeHeader';
import HomeToolbar from '../components/HomeToolbar';
import ListView from '../components/ListView';
import NothingShown from '../components/NothingShown';
import SafePage from '../components/SafePage';
import StatusStrip from '../components/StatusStrip';
import { useHomeBanners } from '../hooks/useBanners';
import { useStore } from '../hooks/useStore';
import { column } from '../utils/theme';
import { deferred, useWarmUp } from './deferred';

const ButtonView = deferred('ButtonView');

export default function ChecklistScreen() {
  const [listId, mode] = useStore((state) => [shownList(state)?.id, state.preferences.lastViewMode]);
  const banners = <BannerTray banners={useHomeBanners()} />;
  const { width, height } = useWindowDimensions();
  useWarmUp();

  if (!listId) {
    return (
      <SafePage>
        <HomeHeader />
        {banners}
        <NothingShown />
      </SafePage>
    );
  }

  // On a phone held sideways, the bars stand beside the items rather than squeeze them.
  const isSideways = width > height && height < 520;
  const strip = <StatusStrip listId={listId} />;
  return (
    <SafePage>
      <View style={[styles.fill, isSideways && styles.columns]}>
        <View style={isSideways && styles.side}>
          <HomeHeader listId={listId} />
          <HomeToolbar listId={listId} mode={mode} />
          {isSideways && strip}
        </View>
        <View style={styles.fill}>
          <View style={styles.items}>
            {mode === 'list' ? <ListView listId={listId} /> : <ButtonView key={listId} listId={listId} />}
          </View>
          {/* Below the items, a banner that comes or goes moves no row. */}
          {banners}
          {!isSideways && strip}
          <ChecklistTabs listId={listId} />
        </View>
      </View>
    </SafePage>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  items: { ...column, flex: 1 },
  columns: { flexDirection: 'row' },
  side: { width: '44%', minWidth: 300 },
});

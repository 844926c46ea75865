import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { preference } from '../checklists/preferences';
import useIsTight from '../hooks/useIsTight';
import { useStore } from '../hooks/useStore';
import AppText from './AppText';
import HeaderBand from './HeaderBand';
import IconButton from './IconButton';
import ProgressSummary from './ProgressSummary';
import Row from './Row';

function HomeHeader({ listId }) {
  const navigation = useNavigation();
  const appName = useStore((state) => preference(state, 'appName'));
  const isTight = useIsTight();
  return (
    <HeaderBand isSlim={isTight}>
      <Row style={styles.top}>
        <AppText
          role="heading"
          size={isTight || appName.length > 14 ? 18 : 22}
          bold
          inBar
          tone="primary"
          numberOfLines={isTight ? 1 : 2}
          style={styles.name}
        >
          {appName}
        </AppText>
        <IconButton icon="layers" label="Library" onPress={() => navigation.navigate('Library')} />
        <IconButton icon="settings" label="Settings" onPress={() => navigation.navigate('Settings')} />
      </Row>
      {listId && <ProgressSummary listId={listId} isTight={isTight} />}
    </HeaderBand>
  );
}

export default memo(HomeHeader);

const styles = StyleSheet.create({
  top: { gap: 0, paddingLeft: 12 },
  name: { flex: 1, minWidth: 0 },
});

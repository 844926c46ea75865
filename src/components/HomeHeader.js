import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { preference } from '../checklists/preferences';
import { useStore } from '../hooks/useStore';
import AppText from './AppText';
import HeaderBand from './HeaderBand';
import IconButton from './IconButton';
import ProgressSummary from './ProgressSummary';
import Row from './Row';

export default function HomeHeader({ listId }) {
  const navigation = useNavigation();
  const appName = useStore((state) => preference(state, 'appName'));
  return (
    <HeaderBand>
      <Row style={styles.top}>
        <AppText
          role="heading"
          size={appName.length > 14 ? 18 : 22}
          bold
          inBar
          tone="primary"
          numberOfLines={2}
          style={styles.name}
        >
          {appName}
        </AppText>
        <IconButton icon="layers" label="Library" onPress={() => navigation.navigate('Library')} />
        <IconButton icon="settings" label="Settings" onPress={() => navigation.navigate('Settings')} />
      </Row>
      {listId && <ProgressSummary listId={listId} />}
    </HeaderBand>
  );
}

const styles = StyleSheet.create({
  top: { gap: 0, paddingLeft: 12 },
  name: { flex: 1 },
});

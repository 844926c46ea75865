import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { preference } from '../../checklists/preferences';
import { ruleSummary } from '../../checklists/ruleWording';
import { useIsShortScreen } from '../../hooks/useShortScreen';
import { useList, useStore } from '../../hooks/useStore';
import AppText from '../AppText';
import HeaderBand from '../HeaderBand';
import IconButton from '../IconButton';
import Row from '../Row';
import Touchable from '../Touchable';
import Progress from './Progress';
import ResetButton from './ResetButton';

function Names({ listId }) {
  const appName = useStore((state) => preference(state, 'appName'));
  const name = useList(listId, (list) => list.name);
  const isLong = useWindowDimensions().width < 130 + 13 * (name ?? appName).length;
  const isShort = useIsShortScreen();
  const size = isLong ? 18 : 22;
  return (
    <View style={styles.fill}>
      <AppText role="heading" size={listId ? 12 : size} bold inBar tone="primary" numberOfLines={1}>
        {appName}
      </AppText>
      {listId && (
        <AppText role="heading" aria-level={2} size={size} bold inBar numberOfLines={isShort ? 1 : 2}>
          {name}
        </AppText>
      )}
    </View>
  );
}

function ListTools({ listId }) {
  const navigation = useNavigation();
  const rule = useList(listId, (list, { now }) => ruleSummary(list, now));
  // The editor opens with the rule in sight.
  const edit = () => navigation.navigate('Editor', { listId });
  return (
    <Row style={styles.line}>
      <Progress listId={listId} />
      <Touchable aria-label={`${rule}. Change the rule`} onPress={edit} style={styles.fill}>
        <AppText size={12} tone="muted" inBar numberOfLines={3} style={styles.link}>
          {rule}
        </AppText>
      </Touchable>
      <IconButton icon="edit-2" label="Edit" onPress={edit} />
      <ResetButton listId={listId} as={IconButton} icon="rotate-ccw" label="Reset" />
    </Row>
  );
}

function HomeHeader({ listId }) {
  const navigation = useNavigation();
  return (
    <HeaderBand>
      <Row style={styles.line}>
        <Names listId={listId} />
        <IconButton icon="layers" label="Library" onPress={() => navigation.navigate('Library')} />
        <IconButton icon="settings" label="Settings" onPress={() => navigation.navigate('Settings')} />
      </Row>
      {listId && <ListTools listId={listId} />}
    </HeaderBand>
  );
}

export default memo(HomeHeader);

const styles = StyleSheet.create({
  line: { gap: 0, paddingLeft: 10 },
  fill: { flex: 1 },
  link: { textDecorationLine: 'underline' },
});

import { StyleSheet, View } from 'react-native';
import { showList } from '../checklists/library';
import { activeLists } from '../checklists/tabs';
import { useStore } from '../hooks/useStore';
import { apply } from '../services/store';
import { column } from '../utils/theme';
import Segments from './Segments';

const tabsOf = (state) => (state.isPro ? activeLists(state.checklists) : []);

export default function ChecklistTabs({ listId }) {
  const ids = useStore((state) => tabsOf(state).map((list) => list.id));
  const names = useStore((state) => tabsOf(state).map((list) => list.name));
  if (!ids.length) return null;
  const options = ids.map((id, index) => ({ id, name: names[index] }));
  return (
    <View style={styles.bar}>
      <Segments
        label="Checklists"
        options={options}
        value={listId}
        onChange={(id) => apply(showList, { listId: id })}
      />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { ...column, paddingHorizontal: 12, paddingBottom: 8 } });

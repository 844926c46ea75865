import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { showList } from '../checklists/library';
import { activeLists } from '../checklists/tabs';
import useIsTight from '../hooks/useIsTight';
import { useStore } from '../hooks/useStore';
import { apply } from '../services/store';
import { column } from '../utils/theme';
import Segments from './Segments';

const tabsOf = (state) => (state.isPro ? activeLists(state.checklists) : []);

function ChecklistTabs({ listId }) {
  const ids = useStore((state) => tabsOf(state).map((list) => list.id));
  const names = useStore((state) => tabsOf(state).map((list) => list.name));
  const fewest = useIsTight() ? 2 : 1;
  if (ids.length < fewest) return null;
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

export default memo(ChecklistTabs);

const styles = StyleSheet.create({ bar: { ...column, paddingHorizontal: 12, paddingVertical: 4 } });

import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { switchView } from '../checklists/cursor';
import { resetList } from '../checklists/ticks';
import { apply } from '../services/store';
import { column } from '../utils/theme';
import Dialog from './Dialog';
import PillButton from './PillButton';
import Row from './Row';
import Segments from './Segments';

const VIEWS = [
  { id: 'button', name: 'Button' },
  { id: 'list', name: 'List' },
];

export default function HomeToolbar({ listId, mode }) {
  const navigation = useNavigation();
  const [resetId, setResetId] = useState(null);

  function reset() {
    setResetId(null);
    apply(resetList, { listId: resetId });
  }

  return (
    <Row style={styles.bar}>
      <Segments
        label="View"
        options={VIEWS}
        value={mode}
        onChange={(id) => apply(switchView, { mode: id })}
        style={styles.views}
      />
      <PillButton inBar look="soft" label="Edit" onPress={() => navigation.navigate('Editor', { listId })} />
      <PillButton inBar look="soft" label="Reset" onPress={() => setResetId(listId)} />
      {resetId && (
        <Dialog
          title="Reset this checklist?"
          message="Every tick is cleared. The items stay."
          onClose={() => setResetId(null)}
          action={{ label: 'Reset', onPress: reset }}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { ...column, paddingHorizontal: 12, paddingTop: 8, paddingBottom: 4 },
  views: { flex: 1 },
});

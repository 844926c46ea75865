import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { switchView } from '../checklists/cursor';
import { resetList } from '../checklists/ticks';
import { apply } from '../services/store';
import { column } from '../utils/theme';
import Dialog from './Dialog';
import IconButton from './IconButton';
import PillButton from './PillButton';
import Row from './Row';
import Segments from './Segments';

const VIEWS = [
  { id: 'button', name: 'Button' },
  { id: 'list', name: 'List' },
];

function Tool({ icon, ...props }) {
  const isNarrow = useWindowDimensions().width < 360;
  return isNarrow ? <IconButton soft icon={icon} {...props} /> : <PillButton inBar look="soft" {...props} />;
}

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
      <Tool icon="edit-2" label="Edit" onPress={() => navigation.navigate('Editor', { listId })} />
      <Tool icon="rotate-ccw" label="Reset" onPress={() => setResetId(listId)} />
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

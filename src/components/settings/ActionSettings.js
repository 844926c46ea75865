import { useCallback } from 'react';
import { StyleSheet } from 'react-native';
import { enableAction, enabledActions, moveAction, preference } from '../../checklists/preferences';
import useAttempt from '../../hooks/useAttempt';
import { useStore } from '../../hooks/useStore';
import MessageDialog from '../MessageDialog';
import ReorderList from '../ReorderList';
import Section from '../Section';
import Toggle from '../Toggle';

const NAMES = { sound: 'Sound', haptic: 'Haptic', animation: 'Animation', autoAdvance: 'Auto-advance' };

function ActionToggle({ id, attempt }) {
  const isEnabled = useStore((state) => enabledActions(state).includes(id));
  return (
    <Toggle
      label={NAMES[id]}
      value={isEnabled}
      onChange={(enabled) => attempt(enableAction, { id, enabled })}
      style={styles.toggle}
    />
  );
}

export default function ActionSettings({ isLocked }) {
  const ids = useStore((state) => preference(state, 'actions').map((action) => action.id));
  const { attempt, dialog } = useAttempt();
  const drawRow = useCallback((id) => <ActionToggle id={id} attempt={attempt} />, [attempt]);
  return (
    <Section
      title="Actions"
      isLocked={isLocked}
      note="These start in this order on each confirm. Auto-advance moves the large button on to the next open item."
    >
      <ReorderList
        rows={ids.map((id) => ({ id, name: NAMES[id] }))}
        drawRow={drawRow}
        onMove={(id, to) => attempt(moveAction, { from: ids.indexOf(id), to })}
      />
      <MessageDialog {...dialog} />
    </Section>
  );
}

const styles = StyleSheet.create({ toggle: { flex: 1 } });

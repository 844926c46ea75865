import { StyleSheet } from 'react-native';
import { latestEdit, undoEdit } from '../../checklists/editUndo';
import useAnnouncement from '../../hooks/useAnnouncement';
import useAttempt from '../../hooks/useAttempt';
import { useStore } from '../../hooks/useStore';
import AppText from '../AppText';
import MessageDialog from '../MessageDialog';
import PillButton from '../PillButton';
import Row from '../Row';

/** Tells of the latest paste or removal, with the way back. */
export default function UndoLine({ listId }) {
  const text = useStore((state) => latestEdit(state, listId)?.text);
  const { attempt, dialog } = useAttempt();
  useAnnouncement(text);
  if (!text) return null;
  return (
    <Row>
      <AppText role="alert" size={14} bold numberOfLines={3} style={styles.text}>
        {text}
      </AppText>
      <PillButton
        inBar
        look="soft"
        icon="corner-up-left"
        label="Undo"
        onPress={() => attempt(undoEdit, { listId })}
      />
      <MessageDialog {...dialog} />
    </Row>
  );
}

const styles = StyleSheet.create({ text: { flex: 1, paddingLeft: 4 } });

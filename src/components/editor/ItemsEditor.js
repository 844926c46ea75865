import { useCallback, useContext, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import uuid from 'react-native-uuid';
import { deleteItem, finishRenaming, moveItem, renameItem } from '../../checklists/itemEditing';
import useAttempt from '../../hooks/useAttempt';
import useDrawnCount from '../../hooks/useDrawnCount';
import { ScrollAreaContext } from '../../hooks/useScrollArea';
import { useItem, useList } from '../../hooks/useStore';
import { apply } from '../../services/store';
import DraftField from '../DraftField';
import IconButton from '../IconButton';
import MessageDialog from '../MessageDialog';
import ReorderList from '../ReorderList';
import Section from '../Section';

function ItemFields({ listId, itemId, attempt }) {
  const title = useItem(listId, itemId, (item) => item.title);
  return (
    <>
      <DraftField
        multiline
        quiet
        label="Item title"
        value={title}
        onSave={(text) => apply(renameItem, { listId, itemId, text, batchId: uuid.v4() })}
        onFinish={() => apply(finishRenaming)}
        style={styles.title}
      />
      <IconButton
        icon="trash-2"
        tone="muted"
        label={`Delete ${title}`}
        onPress={() => attempt(deleteItem, { listId, itemId })}
      />
    </>
  );
}

export default function ItemsEditor({ listId }) {
  const items = useList(listId, (list) => list.items);
  const { attempt, dialog } = useAttempt();
  const drawRow = useCallback(
    (itemId) => <ItemFields listId={listId} itemId={itemId} attempt={attempt} />,
    [listId, attempt],
  );

  const area = useContext(ScrollAreaContext);
  const end = useRef(null);
  const known = useRef(items);
  const drawn = items.slice(0, useDrawnCount(items.length));
  const isAllDrawn = drawn.length === items.length;
  useEffect(() => {
    if (!isAllDrawn) return;
    const isAppended = items.length > known.current.length && items.at(-1).id !== known.current.at(-1)?.id;
    known.current = items;
    if (isAppended) area.reveal(end.current);
  }, [items, isAllDrawn, area]);

  return (
    <Section
      title="Items"
      note={
        items.length
          ? 'Renaming an item clears its tick.'
          : 'Add items below, or paste a list with one on each line.'
      }
    >
      <View>
        <ReorderList
          rows={drawn.map(({ id, title }) => ({ id, name: title }))}
          drawRow={drawRow}
          onMove={(itemId, to) => attempt(moveItem, { listId, itemId, to })}
        />
        <View ref={end} collapsable={false} />
      </View>
      <MessageDialog {...dialog} />
    </Section>
  );
}

const styles = StyleSheet.create({ title: { flex: 1 } });

import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import uuid from 'react-native-uuid';
import { canCreate, deleteList, duplicateList, setActive } from '../checklists/library';
import { findList } from '../checklists/state';
import { isLocked, MAX_TABS } from '../checklists/tabs';
import Dialog from '../components/Dialog';
import EmptyState from '../components/EmptyState';
import LibraryCard from '../components/library/LibraryCard';
import MessageDialog from '../components/MessageDialog';
import Page from '../components/Page';
import PillButton from '../components/PillButton';
import useAttempt from '../hooks/useAttempt';
import { useStore } from '../hooks/useStore';
import { apply, getState } from '../services/store';

export default function LibraryScreen({ navigation }) {
  const [checklists, isPro, now, mayCreate] = useStore((state) => [
    state.checklists,
    state.isPro,
    state.now,
    canCreate(state),
  ]);
  const { attempt, tell, dialog } = useAttempt();
  const [doomed, setDoomed] = useState(null);

  const actions = useMemo(
    () => ({
      open: ({ id }) => navigation.navigate('Editor', { listId: id }),
      activate: ({ id }, isActive) => attempt(setActive, { listId: id, isActive }),
      askToDelete: setDoomed,
      duplicate({ id }) {
        const listId = uuid.v4();
        const copy = attempt(duplicateList, { sourceId: id, listId }) && findList(getState(), listId);
        if (copy && !copy.isActive)
          tell(`“${copy.name}” went to the end of the library, as Home has room for ${MAX_TABS}.`);
      },
    }),
    [navigation, attempt, tell],
  );

  function confirmDelete() {
    apply(deleteList, { listId: doomed.id });
    setDoomed(null);
  }

  return (
    <Page
      title="Library"
      footer={
        <PillButton
          icon={mayCreate ? 'plus' : 'lock'}
          label="New checklist"
          onPress={() => navigation.navigate(mayCreate ? 'Templates' : 'Paywall')}
        />
      }
    >
      {checklists.length ? (
        <FlashList
          data={checklists}
          keyExtractor={(list) => list.id}
          renderItem={({ item }) => (
            <LibraryCard list={item} isLocked={isLocked({ isPro }, item)} now={now} actions={actions} />
          )}
          maintainVisibleContentPosition={{ disabled: true }}
        />
      ) : (
        <EmptyState title="No checklists yet" text="Start from a template, or make your own." />
      )}
      {doomed && (
        <Dialog
          title={`Delete “${doomed.name}”?`}
          message="Its items and settings go with it. This can’t be undone."
          onClose={() => setDoomed(null)}
          action={{ label: 'Delete', look: 'destructive', onPress: confirmDelete }}
        />
      )}
      <MessageDialog {...dialog} />
    </Page>
  );
}

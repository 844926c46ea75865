import { useNavigation } from '@react-navigation/native';
import { useStore } from '../../hooks/useStore';
import EmptyState from '../EmptyState';
import PillButton from '../PillButton';
import StartButtons from './StartButtons';
import Welcome from './Welcome';

/** Home with nothing to confirm: no active checklist, or the one with `listId` has no items. */
export default function EmptyHome({ listId }) {
  const navigation = useNavigation();
  const [isNewUser, hasLists] = useStore((state) => [
    state.entitlement?.isNewUser,
    state.checklists.length > 0,
  ]);
  if (listId) {
    return (
      <EmptyState title="No items yet" text="List what you check before you leave.">
        <PillButton label="Add items" onPress={() => navigation.navigate('Editor', { listId })} />
      </EmptyState>
    );
  }
  if (isNewUser) return <Welcome />;
  if (hasLists) {
    return (
      <EmptyState title="No checklist is active" text="Turn one on in the library to see it here.">
        <PillButton label="Open library" onPress={() => navigation.navigate('Library')} />
      </EmptyState>
    );
  }
  return (
    <EmptyState title="Create your first checklist" text="List what you check before you leave.">
      <StartButtons />
    </EmptyState>
  );
}

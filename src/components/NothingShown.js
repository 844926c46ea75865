import { useNavigation } from '@react-navigation/native';
import { useStore } from '../hooks/useStore';
import EmptyState from './EmptyState';
import PillButton from './PillButton';
import StartButtons from './StartButtons';
import Welcome from './Welcome';

/** Home without an active checklist. */
export default function NothingShown() {
  const navigation = useNavigation();
  const [isNewUser, hasLists] = useStore((state) => [state.isNewUser, state.checklists.length > 0]);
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

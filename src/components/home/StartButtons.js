import { useNavigation } from '@react-navigation/native';
import useCreateList from '../../hooks/useCreateList';
import MessageDialog from '../MessageDialog';
import PillButton from '../PillButton';

export default function StartButtons() {
  const navigation = useNavigation();
  const { create, dialog } = useCreateList('navigate');
  return (
    <>
      <PillButton label="Start from template" onPress={() => navigation.navigate('Templates')} />
      <PillButton look="soft" label="Blank checklist" onPress={() => create(null)} />
      <MessageDialog {...dialog} />
    </>
  );
}

import { useNavigation } from '@react-navigation/native';
import uuid from 'react-native-uuid';
import { createList } from '../checklists/library';
import useAttempt from './useAttempt';

/** `create(templateId)` makes a checklist and opens its editor, by the stack action named in `how`. */
export default function useCreateList(how) {
  const navigation = useNavigation();
  const { attempt, dialog } = useAttempt();
  function create(templateId) {
    const listId = uuid.v4();
    if (navigation.isFocused() && attempt(createList, { listId, templateId }))
      navigation[how]('Editor', { listId });
  }
  return { create, dialog };
}

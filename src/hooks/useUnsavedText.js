import { useNavigation } from '@react-navigation/native';
import { createContext, useContext, useEffect, useState } from 'react';

export const UnsavedTextContext = createContext(null);

/** For a field. `saveText` is called when the screen closes, and returns false if text would be lost. */
export function useSaveOnLeave(saveText) {
  const fields = useContext(UnsavedTextContext);
  useEffect(() => {
    fields.add(saveText);
    return () => fields.delete(saveText);
  }, [fields, saveText]);
}

const UNSAVED_TEXT = {
  title: 'Leave without saving?',
  message: 'Some of what you entered isn’t saved, and would be lost.',
  label: 'Leave',
};

/**
 * For a screen. Holds its closing with a `question` while a field has text that can't be saved, or while
 * `askOnLeave()` has one of its own. `onLeave` comes once it does close.
 */
export function useUnsavedText({ askOnLeave, onLeave }) {
  const navigation = useNavigation();
  const [fields] = useState(() => new Set());
  const [held, setHeld] = useState(null);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', (event) => {
        const wouldLoseText = [...fields].map((saveText) => saveText()).includes(false);
        const question = wouldLoseText ? UNSAVED_TEXT : askOnLeave?.();
        if (!question) return onLeave?.();
        event.preventDefault();
        setHeld({ question, action: event.data.action });
      }),
    [navigation, fields, askOnLeave, onLeave],
  );

  function leave() {
    fields.clear();
    setHeld(null);
    onLeave?.();
    navigation.dispatch(held.action);
  }
  return { fields, question: held?.question, leave, stay: () => setHeld(null) };
}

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

/** For a screen. Holds its closing while a field has text that can't be saved. */
export function useUnsavedText() {
  const navigation = useNavigation();
  const [fields] = useState(() => new Set());
  const [heldAction, setHeldAction] = useState(null);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', (event) => {
        if ([...fields].filter((saveText) => !saveText()).length === 0) return;
        event.preventDefault();
        setHeldAction(event.data.action);
      }),
    [navigation, fields],
  );

  function leave() {
    fields.clear();
    setHeldAction(null);
    navigation.dispatch(heldAction);
  }
  return { fields, isAsking: heldAction !== null, leave, stay: () => setHeldAction(null) };
}

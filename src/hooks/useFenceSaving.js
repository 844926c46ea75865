import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { noteAccess, removeFence, saveFence } from '../checklists/fences';
import { locationNotice } from '../checklists/notices';
import { askForAccess } from '../services/access';
import { apply } from '../services/store';
import useRules from './useRules';
import { useList } from './useStore';

/** Saves or removes a fence, then closes the screen, unless there is a `shortfall` to explain first. */
export default function useFenceSaving(listId) {
  const navigation = useNavigation();
  const { attempt, tell, dialog } = useRules();
  const [isSaved, setSaved] = useState(false);
  const obstacle = useList(listId, ({ geo }, state) =>
    geo?.armed && state.access?.servicesOn ? null : locationNotice(state)?.text,
  );

  const isFinished = useRef(false);
  function close() {
    isFinished.current = true;
    setSaved(false);
    // Permission prompts take a while, and the user may have left by then.
    if (navigation.isFocused()) navigation.goBack();
  }
  // Also closes the explanation once the user has put things right in system settings.
  useEffect(() => {
    if (isSaved && !obstacle) close();
  });

  async function save({ place, settings }) {
    if (!place) return tell('Choose a place first: search for it, or use your current position.');
    apply(noteAccess, await askForAccess());
    setSaved(attempt(saveFence, { listId, ...place, ...settings }));
  }

  const remove = () => attempt(removeFence, { listId }) && close();
  return { save, remove, close, isFinished, shortfall: isSaved && obstacle, dialog };
}

import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { noteAccess, removeFence, saveFence, widerRadius } from '../checklists/fences';
import { locationNotice } from '../checklists/notices';
import { askForAccess } from '../services/access';
import { apply } from '../services/store';
import useAttempt from './useAttempt';
import { useList } from './useStore';

const WHY_BACKGROUND = {
  title: 'Alerts with the app closed',
  message:
    'To warn you with the app closed, your phone has to allow location all the time. It never leaves this device.',
  closeLabel: 'Not now',
  label: 'Continue',
};

const offerOfRadius = (accuracy, radiusM) => ({
  title: 'The radius is too small',
  message: `Your position is only known to within ${Math.round(accuracy)} m, so the alert might never come. Use a wider radius, or place the pin again.`,
  label: `Save with ${radiusM} m`,
});

/** `ask(words)` resolves to whether the user agreed, and `question` is the props of its Dialog meanwhile. */
function useQuestion() {
  const [question, setQuestion] = useState(null);
  const ask = ({ label, ...words }) =>
    new Promise((resolve) => {
      const answer = (isAgreed) => () => {
        setQuestion(null);
        resolve(isAgreed);
      };
      setQuestion({ ...words, onClose: answer(false), action: { label, onPress: answer(true) } });
    });
  return { ask, question };
}

/** Saves or removes a fence, then closes the screen, unless there is a `shortfall` to explain first. */
export default function useFenceSaving(listId) {
  const navigation = useNavigation();
  const { attempt, tell, dialog } = useAttempt();
  const { ask, question } = useQuestion();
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

  async function save(draft) {
    const { place, settings, problem } = draft;
    if (!place) return tell(problem ?? 'Choose a place first.');
    draft.keepPin();
    const wider = widerRadius(draft, settings.radiusM);
    if (wider && !(await ask(offerOfRadius(draft.accuracy, wider)))) return;
    const radiusM = wider ?? settings.radiusM;
    draft.change({ radiusM });
    apply(noteAccess, await askForAccess(() => ask(WHY_BACKGROUND)));
    setSaved(attempt(saveFence, { listId, ...place, ...settings, radiusM }));
  }

  const remove = () => attempt(removeFence, { listId }) && close();
  return { save, remove, close, isFinished, shortfall: isSaved && obstacle, question, dialog };
}

import { useCallback, useRef, useState } from 'react';
import { LINE_END } from '../checklists/text';
import { useSaveOnLeave } from '../hooks/useUnsavedText';
import TextField from './TextField';

/** Saves as it is typed. `onSave` returns a Refusal for text that it won't take, which then stays in the field. */
export default function DraftField({ value, onSave, onFinish, ...props }) {
  const [draft, setDraft] = useState(null);
  const original = useRef(value);
  const holdsRefusedText = Boolean(draft?.problem && draft.text.trim());
  useSaveOnLeave(useCallback(() => !holdsRefusedText, [holdsRefusedText]));

  function change(text) {
    if (!draft) original.current = value;
    const refusal = onSave(text);
    // Otherwise clearing "Stove off" letter by letter would leave "S" saved.
    if (refusal) onSave(original.current);
    setDraft(!refusal && LINE_END.test(text) ? null : { text, problem: refusal?.message });
  }

  function finish() {
    if (!holdsRefusedText) setDraft(null);
    onFinish?.();
  }

  return (
    <TextField
      value={draft?.text ?? value}
      problem={draft?.problem}
      onChangeText={change}
      onBlur={finish}
      {...props}
    />
  );
}

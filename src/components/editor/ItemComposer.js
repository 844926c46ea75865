import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import uuid from 'react-native-uuid';
import { addItems, keepWaitingText, takeLeftOver } from '../../checklists/itemEditing';
import { LINE_END, tidy } from '../../checklists/text';
import useOnBackground from '../../hooks/useOnBackground';
import { useList, useStore } from '../../hooks/useStore';
import { useSaveOnLeave } from '../../hooks/useUnsavedText';
import { apply, getState } from '../../services/store';
import PillButton from '../PillButton';
import Row from '../Row';
import TextField from '../TextField';

const lineCount = (text) => text.split(LINE_END).length;

export default function ItemComposer({ listId, autoFocus }) {
  const waiting = useList(listId, (list) => list.waiting?.text);
  const [{ text, problem }, setDraft] = useState({ text: waiting ?? '' });
  const input = useRef(null);

  // Lines that a paste refused wait here, whichever field it went into.
  const leftOver = useStore((state) => state.leftOver);
  useEffect(() => {
    if (!leftOver) return;
    setDraft((draft) => ({ text: `${draft.text}\n${leftOver.text}`.trim(), problem: leftOver.reason }));
    apply(takeLeftOver);
  }, [leftOver]);

  /** Returns whether all of it went in. */
  function add(typed) {
    const refusal = tidy(typed) ? apply(addItems, { listId, text: typed, batchId: uuid.v4() }) : null;
    setDraft(refusal ? { text: typed, problem: refusal.message } : { text: '' });
    return !refusal && !getState().leftOver;
  }
  useSaveOnLeave(() => add(text));
  useOnBackground(() => apply(keepWaitingText, { listId, text, batchId: uuid.v4() }));

  // New lines can only come from a paste, which is added at once. Mending a refused paste waits for Add.
  const change = (typed) => (lineCount(typed) > lineCount(text) ? add(typed) : setDraft({ text: typed }));

  function submit() {
    add(text);
    input.current.focus();
  }

  return (
    <Row style={styles.composer}>
      <TextField
        ref={input}
        multiline
        autoFocus={autoFocus}
        returnKeyType="next"
        label="New item"
        placeholder="Add an item"
        value={text}
        problem={problem}
        onChangeText={change}
        onSubmit={submit}
        style={styles.field}
      />
      <PillButton inBar icon="plus" label="Add" onPress={submit} />
    </Row>
  );
}

const styles = StyleSheet.create({ composer: { alignItems: 'flex-start' }, field: { flex: 1 } });

import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import uuid from 'react-native-uuid';
import { addItems } from '../checklists/editing';
import { LINE_END, tidy } from '../checklists/text';
import { useSaveOnLeave } from '../hooks/useUnsavedText';
import { apply } from '../services/store';
import PillButton from './PillButton';
import Row from './Row';
import TextField from './TextField';

const lineCount = (text) => text.split(LINE_END).length;

export default function ItemComposer({ listId, autoFocus }) {
  const [{ text, problem }, setDraft] = useState({ text: '' });
  const input = useRef(null);

  function add(typed) {
    const refusal = tidy(typed) ? apply(addItems, { listId, text: typed, batchId: uuid.v4() }) : null;
    setDraft(refusal ? { text: typed, problem: refusal.message } : { text: '' });
    return !refusal;
  }
  useSaveOnLeave(() => add(text));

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

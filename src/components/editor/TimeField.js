import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import useOnBackground from '../../hooks/useOnBackground';
import { useSaveOnLeave } from '../../hooks/useUnsavedText';
import IconButton from '../IconButton';
import Row from '../Row';
import TextField from '../TextField';

const NUDGE = 15;

/** A time of day, typed or nudged. Half a time is another time, so `onType` waits until the typing is over. */
export default function TimeField({ label, time, onType, onNudge }) {
  const [draft, setDraft] = useState(null);
  // Return both submits and blurs before the next draw, and 24:00 moves the weekday each time that it is taken.
  const typed = useRef(null);

  function show(text, problem) {
    typed.current = text;
    setDraft(text === null ? null : { text, problem });
  }

  function finish() {
    const refusal = typed.current?.trim() ? onType(typed.current) : null;
    show(refusal && typed.current, refusal?.message);
    return !refusal;
  }
  useSaveOnLeave(finish);
  useOnBackground(finish);

  function nudge(by) {
    finish();
    show(null);
    onNudge(by);
  }

  return (
    <Row style={styles.line}>
      <IconButton
        soft
        repeats
        icon="minus"
        label={`${NUDGE} minutes earlier`}
        onPress={() => nudge(-NUDGE)}
      />
      <TextField
        label={label}
        value={draft?.text ?? time}
        problem={draft?.problem}
        onChangeText={show}
        onBlur={finish}
        selectTextOnFocus
        autoCapitalize="none"
        autoCorrect={false}
        keyboardType="numbers-and-punctuation"
        centered
        style={styles.field}
      />
      <IconButton soft repeats icon="plus" label={`${NUDGE} minutes later`} onPress={() => nudge(NUDGE)} />
    </Row>
  );
}

const styles = StyleSheet.create({ line: { alignItems: 'flex-start' }, field: { flex: 1 } });

import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { minutesOf, timeOf } from '../checklists/timeOfDay';
import DraftField from './DraftField';
import IconButton from './IconButton';
import Row from './Row';
import Slider from './Slider';

const NUDGE = 5;
const SLIDE = 30;

/** A time of day by slider, nudge or typing. `onChange` gets text, and returns a Refusal if it isn't a time. */
export default function TimeField({ label, time, onChange }) {
  // A time set by thumb replaces whatever was being typed.
  const [thumbChanges, setThumbChanges] = useState(0);
  const minutes = minutesOf(time);
  function set(value) {
    setThumbChanges((count) => count + 1);
    onChange(timeOf(value));
  }
  return (
    <View>
      <Row style={styles.line}>
        <IconButton
          soft
          icon="minus"
          label={`${NUDGE} minutes earlier`}
          onPress={() => set(minutes - NUDGE)}
        />
        <DraftField
          key={thumbChanges}
          label={label}
          value={time}
          onSave={onChange}
          selectTextOnFocus
          autoCapitalize="none"
          autoCorrect={false}
          keyboardType="numbers-and-punctuation"
          style={styles.field}
        />
        <IconButton soft icon="plus" label={`${NUDGE} minutes later`} onPress={() => set(minutes + NUDGE)} />
      </Row>
      <Slider
        label="Time of day"
        valueText={time}
        value={minutes}
        min={0}
        max={24 * 60 - SLIDE}
        step={SLIDE}
        onChange={set}
      />
    </View>
  );
}

const styles = StyleSheet.create({ line: { alignItems: 'flex-start' }, field: { flex: 1 } });

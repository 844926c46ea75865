import { StyleSheet } from 'react-native';
import { AWAY_MINUTES } from '../../checklists/crossings';
import { nudgeResetTime, setResetRule, setResetTime } from '../../checklists/editing';
import { setResetOnReturn } from '../../checklists/fences';
import { isScheduled, kindOf, RESET_KINDS } from '../../checklists/resetKinds';
import { ruleNote } from '../../checklists/ruleWording';
import useAttempt from '../../hooks/useAttempt';
import { useList } from '../../hooks/useStore';
import { apply } from '../../services/store';
import { WEEKDAYS } from '../../utils/wording';
import AppText from '../AppText';
import MessageDialog from '../MessageDialog';
import Section from '../Section';
import Segments from '../Segments';
import Toggle from '../Toggle';
import TimeField from './TimeField';

const KINDS = Object.entries(RESET_KINDS).map(([id, { name }]) => ({ id, name }));
const dayOptions = (days) => days.map((id) => ({ id, name: WEEKDAYS[id].slice(0, 3) }));
// Two rows, as seven targets don't fit across a small phone.
const DAY_ROWS = [dayOptions([1, 2, 3, 4]), dayOptions([5, 6, 0])];

function ReturnSwitch({ listId }) {
  const [hasPlace, isOn] = useList(listId, ({ geo }, state) => [
    Boolean(geo),
    state.isPro && Boolean(geo?.resetsOnReturn),
  ]);
  const { attempt, dialog } = useAttempt();
  if (!hasPlace) return null;
  return (
    <>
      <Toggle
        label="Reset when I come back"
        value={isOn}
        onChange={(resetsOnReturn) => attempt(setResetOnReturn, { listId, resetsOnReturn })}
      />
      <AppText size={14} tone="muted">
        {`After ${AWAY_MINUTES} minutes or more away from this checklist’s place, so that the next departure is guarded too.`}
      </AppText>
      <MessageDialog {...dialog} />
    </>
  );
}

export default function ResetRuleEditor({ listId }) {
  const [rule, note] = useList(listId, (list, { now }) => [list.resetRule, ruleNote(list, now)]);
  const set = (fields) => apply(setResetRule, { listId, ...fields });
  const { hasWeekday } = kindOf(rule);
  return (
    <Section title="Automatic reset">
      <Segments
        role="radio"
        label="Reset rule"
        options={KINDS}
        value={rule.kind}
        onChange={(kind) => set({ kind })}
      />
      {hasWeekday &&
        DAY_ROWS.map((days, index) => (
          <Segments
            key={index}
            role="radio"
            label="Weekday"
            options={days}
            value={rule.weekday}
            onChange={(weekday) => set({ weekday })}
            style={index > 0 && styles.secondRow}
          />
        ))}
      {isScheduled(rule) && (
        <TimeField
          label="Reset time"
          time={rule.time}
          onType={(text) => apply(setResetTime, { listId, text })}
          onNudge={(by) => apply(nudgeResetTime, { listId, by })}
        />
      )}
      <AppText aria-live="polite" size={14} tone="muted">
        {note}
      </AppText>
      <ReturnSwitch listId={listId} />
    </Section>
  );
}

const styles = StyleSheet.create({ secondRow: { marginTop: -8 } });

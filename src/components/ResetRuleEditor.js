import { isScheduled } from '../checklists/boundaries';
import { setResetRule, setResetTime } from '../checklists/editing';
import { nextResetText, RESET_KINDS } from '../checklists/resets';
import { useList } from '../hooks/useStore';
import { apply } from '../services/store';
import { WEEKDAYS } from '../utils/wording';
import AppText from './AppText';
import Caption from './Caption';
import Chips from './Chips';
import Section from './Section';
import TimeField from './TimeField';

const KIND_NAMES = { none: 'None', daily: 'Daily', weekly: 'Weekly', onOpen: 'On app open' };
const NOTES = {
  none: 'Ticks stay until you reset them.',
  onOpen:
    'Ticks clear when the app starts afresh: after you close it, or the phone does. Coming back from another app isn’t an opening.',
};
const MONDAY_FIRST = [1, 2, 3, 4, 5, 6, 0];

export default function ResetRuleEditor({ listId }) {
  const [rule, now] = useList(listId, (list, state) => [list.resetRule, state.now]);
  const set = (fields) => apply(setResetRule, { listId, ...fields });
  return (
    <Section title="Automatic reset" note={NOTES[rule.kind]}>
      <Chips
        label="Reset rule"
        options={RESET_KINDS}
        value={rule.kind}
        nameOf={(kind) => KIND_NAMES[kind]}
        onChange={(kind) => set({ kind })}
      />
      {rule.kind === 'weekly' && <Caption text="Weekday" />}
      {rule.kind === 'weekly' && (
        <Chips
          label="Weekday"
          options={MONDAY_FIRST}
          value={rule.weekday}
          nameOf={(day) => WEEKDAYS[day].slice(0, 3)}
          onChange={(weekday) => set({ weekday })}
        />
      )}
      {isScheduled(rule) && (
        <>
          <Caption text="Time, on the 24-hour clock" />
          <TimeField
            label="Reset time"
            time={rule.time}
            onChange={(text) => apply(setResetTime, { listId, text })}
          />
          <AppText aria-live="polite" bold tone="primary">
            {`Next reset: ${nextResetText(rule, now)}`}
          </AppText>
        </>
      )}
    </Section>
  );
}

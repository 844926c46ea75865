import { choose, CHOICES, preference } from '../../checklists/preferences';
import useAttempt from '../../hooks/useAttempt';
import { useStore } from '../../hooks/useStore';
import Chips from '../Chips';
import MessageDialog from '../MessageDialog';

/** The choices of one preference. `onChosen` previews the one just made. */
export default function PreferenceChips({ name, label, onChosen, adorn }) {
  const value = useStore((state) => preference(state, name));
  const { attempt, dialog } = useAttempt();
  return (
    <>
      <Chips
        label={label}
        options={CHOICES[name]}
        value={value}
        adorn={adorn}
        onChange={(option) => attempt(choose, { name, value: option }) && onChosen?.()}
      />
      <MessageDialog {...dialog} />
    </>
  );
}

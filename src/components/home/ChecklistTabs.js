import { useWindowDimensions } from 'react-native';
import { countText } from '../../checklists/answers';
import { oldTicks } from '../../checklists/freshness';
import { showList } from '../../checklists/library';
import { activeLists } from '../../checklists/tabs';
import { useStore } from '../../hooks/useStore';
import { apply, getTrailingState } from '../../services/store';
import { column } from '../../utils/theme';
import { toldApart } from '../../utils/wording';
import Segments from '../Segments';

const LETTER_WIDTH = 8;

function tabsOf(state) {
  const tabs = activeLists(state.checklists);
  return tabs.length > 1 ? tabs : [];
}

const countLine = (list, now) => `${countText(list.items)}${oldTicks(list, now).length ? ' old' : ''}`;

export default function ChecklistTabs({ listId }) {
  const ids = useStore((state) => tabsOf(state).map((list) => list.id));
  const names = useStore((state) => tabsOf(state).map((list) => list.name));
  const counts = useStore(
    (state) => tabsOf(state).map((list) => countLine(list, state.now)),
    getTrailingState,
  );
  // Held sideways, a phone gives the tabs about as much room as upright.
  const window = useWindowDimensions();
  const width = Math.min(window.width, window.height, column.maxWidth);
  if (!ids.length) return null;
  const shortNames = toldApart(names, width / ids.length / LETTER_WIDTH);
  return (
    <Segments
      label="Checklists"
      options={ids.map((id, index) => ({
        id,
        name: shortNames[index],
        detail: counts[index],
        spoken: `${names[index]}, ${counts[index]}`,
      }))}
      value={listId}
      onChange={(id) => apply(showList, { listId: id })}
    />
  );
}

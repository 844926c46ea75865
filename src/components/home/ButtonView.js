import { StyleSheet, View } from 'react-native';
import { cursorIndex, reachDeadline, showsSummary, stepCursor } from '../../checklists/cursor';
import { isComplete } from '../../checklists/progress';
import useAnnouncement from '../../hooks/useAnnouncement';
import { useIsVeryShortScreen } from '../../hooks/useShortScreen';
import { useList, useStore } from '../../hooks/useStore';
import useTimer from '../../hooks/useTimer';
import { apply } from '../../services/store';
import ConfirmButton from './ConfirmButton';
import Pager from './Pager';
import Summary from './Summary';

const step = (by) => apply(stepCursor, { by });

// Draws nothing. The rules go by the deadlines, and this only has the screen follow them on time.
function AdvanceClock() {
  const deadline = useStore((state) => state.movesAt ?? state.readyAt);
  useTimer(
    deadline,
    () => deadline - Date.now(),
    () => apply(reachDeadline, { deadline }),
  );
  return null;
}

export default function ButtonView({ listId }) {
  const [isSummary, index, title, total, hasSummary] = useList(listId, (list, state) => {
    const at = cursorIndex(state, list);
    return [showsSummary(state, list), at, list.items[at]?.title, list.items.length, isComplete(list)];
  });
  const isVeryShort = useIsVeryShortScreen();
  const spoken = `${title}, item ${index + 1} of ${total}`;
  useAnnouncement(!isSummary && spoken);
  return (
    <View style={[styles.view, isVeryShort && styles.withoutPager]}>
      {isSummary ? (
        <Summary listId={listId} />
      ) : (
        <>
          <ConfirmButton listId={listId} index={index} onStep={step} />
          {!isVeryShort && <Pager {...{ spoken, index, total, hasSummary }} onStep={step} />}
        </>
      )}
      <AdvanceClock />
    </View>
  );
}

const styles = StyleSheet.create({
  view: { flex: 1, paddingTop: 8, overflow: 'hidden' },
  withoutPager: { paddingBottom: 8 },
});

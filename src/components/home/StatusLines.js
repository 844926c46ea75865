import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { lastRoundLine, oldTicksNotice } from '../../checklists/answers';
import { clearHint, showsSummary } from '../../checklists/cursor';
import { undoableTick } from '../../checklists/freshness';
import { isComplete } from '../../checklists/progress';
import { findItem } from '../../checklists/state';
import useAnnouncement from '../../hooks/useAnnouncement';
import { useIsShortScreen, useIsVeryShortScreen } from '../../hooks/useShortScreen';
import { useTrailingList } from '../../hooks/useStore';
import useTimer from '../../hooks/useTimer';
import { apply } from '../../services/store';
import { TARGET } from '../../utils/theme';
import AppText from '../AppText';
import PillButton from '../PillButton';
import Row from '../Row';
import Touchable from '../Touchable';
import ResetButton from './ResetButton';
import UndoButton from './UndoButton';

const HINT_MS = 6000;

function tipFor(list, state) {
  if (showsSummary(state, list)) return 'Tap an item to go back to it.';
  if (isComplete(list)) return 'Every item is confirmed.';
  return state.preferences.lastViewMode === 'list'
    ? 'Tap an item to confirm it.'
    : 'Swipe for the other items.';
}

function statusOf(list, state) {
  const oldTicks = oldTicksNotice(list, state.now);
  return {
    hint: state.hint,
    hintedItem: findItem(list, state.hint?.itemId),
    undoItem: undoableTick(list, state.now),
    lastRound: lastRoundLine(list, state.now),
    oldTicks,
    isSummary: showsSummary(state, list),
    // "Every item is confirmed" would let old ticks pass for fresh ones.
    tip: oldTicks && isComplete(list) ? null : tipFor(list, state),
  };
}

function LastRoundLink({ listId, text }) {
  const navigation = useNavigation();
  return (
    <Touchable onPress={() => navigation.navigate('Round', { listId })} style={styles.words}>
      <AppText size={14} tone="primary" style={styles.link}>
        {text}
      </AppText>
    </Touchable>
  );
}

/** Old ticks with the way to start again; then a hint or the last round, with the way to take a tick back. */
export default function StatusLines({ listId }) {
  const { hint, hintedItem, undoItem, lastRound, oldTicks, isSummary, tip } = useTrailingList(
    listId,
    statusOf,
  );
  const [isShort, isVeryShort] = [useIsShortScreen(), useIsVeryShortScreen()];
  useTimer(hint, HINT_MS, () => apply(clearHint));
  useAnnouncement(hint?.text);

  const [verb, item] = hintedItem ? ['Unconfirm', hintedItem] : ['Undo', undoItem];
  const showsRound = lastRound && !hint && !(isVeryShort && (oldTicks || item));
  const showsOld = oldTicks && !(isVeryShort && hint);
  // A tip holds the line where there is room, so that a confirm's Undo takes none from the items.
  const showsTip = tip && !hint && !item && !lastRound && !isShort;

  return (
    <>
      {showsOld && (
        <Row style={styles.line}>
          <AppText
            size={14}
            bold
            maxFontSizeMultiplier={isVeryShort && item ? 1.3 : undefined}
            style={styles.words}
          >
            {oldTicks}
          </AppText>
          {!isSummary && (
            <ResetButton listId={listId} as={PillButton} inBar look="soft" label="Start again" />
          )}
        </Row>
      )}
      {(hint || item || showsRound || showsTip) && (
        <Row style={styles.line}>
          {showsRound && <LastRoundLink listId={listId} text={lastRound} />}
          {hint && (
            <AppText role="alert" size={14} bold style={styles.words}>
              {hint.text}
            </AppText>
          )}
          {showsTip && (
            <AppText size={14} tone="muted" inBar>
              {tip}
            </AppText>
          )}
          {item && <UndoButton {...{ verb, listId, item }} isAlone={!hint && !showsRound} />}
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  line: { minHeight: TARGET, paddingHorizontal: 4 },
  words: { flex: 1 },
  link: { textDecorationLine: 'underline' },
});

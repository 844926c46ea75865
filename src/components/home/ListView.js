import { FlashList } from '@shopify/flash-list';
import { useCallback, useLayoutEffect, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { cursorIndex } from '../../checklists/cursor';
import { firstOpenIndex } from '../../checklists/progress';
import { findList } from '../../checklists/state';
import { BURST_MS } from '../../checklists/taps';
import useRowFocus from '../../hooks/useRowFocus';
import { useList, useStore } from '../../hooks/useStore';
import useTimer from '../../hooks/useTimer';
import { getState } from '../../services/store';
import { glideProps, noteOwnScroll } from '../../services/touches';
import ItemRow from './ItemRow';

const NO_POSITION_KEEPING = { disabled: true };
// Each batch of the first draw costs a layout, so one batch fills a phone's screen.
const FIRST_DRAW = { initialDrawBatchSize: 12 };
const keyOf = (id) => id;
const cursorRow = (listId) => cursorIndex(getState(), findList(getState(), listId));

/** Jumps rather than glides, as a moving row would lose the tap that is on its way. */
function bringIntoSight(list, index) {
  const [row, top] = [list.getLayout(index), list.getAbsoluteLastScrollOffset()];
  if (row && row.y >= top - 1 && row.y + row.height <= top + list.getWindowSize().height) return;
  noteOwnScroll();
  if (index > 0) list.scrollToIndex({ index, animated: false });
  else list.scrollToOffset({ offset: 0, animated: false });
}

// Draws nothing. It is apart from the list so that following the first open row doesn't redraw the rest.
function KeepTurnInSight({ listId, list }) {
  const turn = useList(listId, (checklist) => (checklist.sequential ? firstOpenIndex(checklist) + 1 : 0));
  // Waits out the burst, so that a double-tap's second half finds the rows where they were.
  useTimer(turn, BURST_MS, () => bringIntoSight(list.current, turn - 1));
  return null;
}

export default function ListView({ listId }) {
  const ids = useList(listId, (list) => list.items.map((item) => item.id));
  const [firstRow] = useState(() => cursorRow(listId));
  const { fontScale, width } = useWindowDimensions();
  const isNarrow = width < 360;
  const list = useRef(null);
  const focus = useRowFocus(ids);

  // Another tab reuses the rows, which is quicker than a new list.
  const request = `${listId} ${useStore((state) => state.scrollRequests)}`;
  const served = useRef(request);
  useLayoutEffect(() => {
    if (request === served.current) return;
    served.current = request;
    bringIntoSight(list.current, cursorRow(listId));
  }, [request, listId]);

  const drawRow = useCallback(
    ({ item }) => <ItemRow itemId={item} {...{ listId, fontScale, isNarrow, focus }} />,
    [listId, fontScale, isNarrow, focus],
  );

  return (
    <>
      <FlashList
        ref={list}
        testID="item-list"
        data={ids}
        // Recycling shuffles the page's own order, which a browser's screen reader would follow.
        aria-owns={ids.join(' ')}
        keyExtractor={keyOf}
        drawDistance={150}
        overrideProps={FIRST_DRAW}
        renderItem={drawRow}
        initialScrollIndex={firstRow || undefined}
        maintainVisibleContentPosition={NO_POSITION_KEEPING}
        style={styles.list}
        {...glideProps}
      />
      <KeepTurnInSight listId={listId} list={list} />
    </>
  );
}

const styles = StyleSheet.create({ list: { marginTop: 4, marginBottom: 2 } });

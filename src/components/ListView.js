import { FlashList } from '@shopify/flash-list';
import { useCallback, useLayoutEffect, useRef, useState } from 'react';
import { AccessibilityInfo, StyleSheet, useWindowDimensions } from 'react-native';
import { firstOpenIndex } from '../checklists/progress';
import { findList } from '../checklists/state';
import { BURST_MS } from '../checklists/taps';
import useRowFocus from '../hooks/useRowFocus';
import useScrollGuard from '../hooks/useScrollGuard';
import { useList, useStore } from '../hooks/useStore';
import useTimer from '../hooks/useTimer';
import { getState } from '../services/store';
import ItemRow from './ItemRow';

const NO_POSITION_KEEPING = { disabled: true };
// Each batch of the first draw costs a layout, so one batch fills a phone's screen.
const FIRST_DRAW = { initialDrawBatchSize: 8 };
const keyOf = (id) => id;
const openingIndex = (listId) => Math.max(0, firstOpenIndex(findList(getState(), listId)));

// Draws nothing. It is apart from the list so that following the first open row doesn't redraw the rest.
function KeepTurnInView({ listId, list, scroll }) {
  const turn = useList(listId, (checklist) => (checklist.sequential ? firstOpenIndex(checklist) + 1 : 0));

  // Waits out the burst, so that a double-tap's second half finds the rows where they were.
  useTimer(turn, BURST_MS, async () => {
    const animated = !(await AccessibilityInfo.isReduceMotionEnabled());
    const row = list.current?.getLayout(turn - 1);
    if (!row) return;
    const top = list.current.getAbsoluteLastScrollOffset();
    if (row.y >= top - 1 && row.y + row.height <= top + list.current.getWindowSize().height) return;
    scroll.jump();
    list.current.scrollToOffset({ offset: row.y, animated });
  });
  return null;
}

export default function ListView({ listId }) {
  const ids = useList(listId, (list) => list.items.map((item) => item.id));
  const [firstOpen] = useState(() => openingIndex(listId));
  const { fontScale } = useWindowDimensions();
  const list = useRef(null);
  const scroll = useScrollGuard();
  const focus = useRowFocus(ids);

  // Another tab reuses the rows, which is quicker than a new list. It and a reset both start afresh.
  const start = `${listId} ${useStore((state) => state.rewinds)}`;
  const shownStart = useRef(start);
  useLayoutEffect(() => {
    if (start === shownStart.current) return;
    shownStart.current = start;
    const index = openingIndex(listId);
    if (index === 0 && list.current.getAbsoluteLastScrollOffset() === 0) return;
    scroll.jump();
    list.current.scrollToIndex({ index, animated: false });
  }, [start, listId, scroll]);

  const drawRow = useCallback(
    ({ item }) => (
      <ItemRow listId={listId} itemId={item} fontScale={fontScale} scroll={scroll} focus={focus} />
    ),
    [listId, fontScale, scroll, focus],
  );

  return (
    <>
      <FlashList
        ref={list}
        testID="item-list"
        data={ids}
        keyExtractor={keyOf}
        drawDistance={250}
        overrideProps={FIRST_DRAW}
        renderItem={drawRow}
        initialScrollIndex={firstOpen || undefined}
        maintainVisibleContentPosition={NO_POSITION_KEEPING}
        contentContainerStyle={styles.content}
        {...scroll.props}
      />
      <KeepTurnInView listId={listId} list={list} scroll={scroll} />
    </>
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: 4 } });

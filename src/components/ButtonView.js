import { ScrollView, StyleSheet, View } from 'react-native';
import { ADVANCE_MS, continueAdvance, cursorIndex, stepCursor } from '../checklists/cursor';
import useIsTight from '../hooks/useIsTight';
import useScrollGuard from '../hooks/useScrollGuard';
import { useList, useStore } from '../hooks/useStore';
import useTimer from '../hooks/useTimer';
import { apply } from '../services/store';
import ConfirmButton from './ConfirmButton';
import Pager from './Pager';
import SwipeCard from './SwipeCard';

const step = (by) => apply(stepCursor, { by });

// Draws nothing, so that the steps of an advance redraw nothing.
function AdvanceClock() {
  const advance = useStore((state) => state.advance);
  useTimer(advance, ADVANCE_MS[advance], () => apply(continueAdvance));
  return null;
}

export default function ButtonView({ listId }) {
  // Not the item itself, so that a tick redraws the button alone.
  const [itemId, title, index, total] = useList(listId, (list, state) => {
    const at = cursorIndex(state, list);
    return [list.items[at]?.id, list.items[at]?.title, at, list.items.length];
  });
  const isTight = useIsTight();
  const scroll = useScrollGuard();
  if (!itemId) return null;
  return (
    <View style={styles.view}>
      <ScrollView {...scroll.props} alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <SwipeCard index={index} onSwipe={step} style={styles.card}>
          <ConfirmButton
            listId={listId}
            itemId={itemId}
            place={`${index + 1} of ${total}`}
            scroll={scroll}
            isCompact={isTight}
            onStep={step}
          />
        </SwipeCard>
      </ScrollView>
      <Pager title={title} index={index} total={total} onStep={step} />
      <AdvanceClock />
    </View>
  );
}

const styles = StyleSheet.create({
  view: { flex: 1 },
  content: { flexGrow: 1, paddingHorizontal: 12, paddingVertical: 4 },
  card: { flexGrow: 1 },
});

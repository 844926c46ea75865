import { useCallback, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { tickWords } from '../../checklists/answers';
import { ADVANCE_MS, isArriving } from '../../checklists/cursor';
import { standingOf } from '../../checklists/freshness';
import { preference } from '../../checklists/preferences';
import useItemTaps from '../../hooks/useItemTaps';
import { useList } from '../../hooks/useStore';
import useTimer from '../../hooks/useTimer';
import { column, dimmed } from '../../utils/theme';
import useMotion from '../useMotion';
import ConfirmFace from './ConfirmFace';

const GAP = 24;

function faceOf(list, item, now, isReady = true) {
  const standing = standingOf(list, item, now);
  const prompt = isReady ? 'Tap to confirm' : 'One moment…';
  return { title: item.title, standing, words: item.confirmed ? tickWords(item, standing, now) : [prompt] };
}

// Until it is measured, the room is a guess, so that the first frame already has the button.
function useRoom() {
  const { width, height } = useWindowDimensions();
  const [room, setRoom] = useState({ width: Math.min(width, column.maxWidth) - GAP, height: height - 340 });
  return [room, (event) => setRoom(event.nativeEvent.layout)];
}

export default function ConfirmButton({ listId, index, onStep }) {
  const [list, look, now, isReady] = useList(listId, (found, state) => [
    found,
    preference(state, 'buttonStyle'),
    state.now,
    !isArriving(state),
  ]);
  const item = list.items[index];
  const motion = useMotion();
  const mark = useRef(null);
  const [room, measure] = useRoom();
  const pitch = room.width + GAP;

  // 'ending' keeps the neighbours until the card has settled.
  const [drag, setDrag] = useState(null);
  useTimer(drag === 'ending', ADVANCE_MS.toItem.moves, () => setDrag(null));
  const beginSwipe = useCallback(() => setDrag('moving'), []);
  const endSwipe = useCallback(
    (by) => {
      setDrag('ending');
      onStep(by);
    },
    [onStep],
  );

  const [previous, next] = [() => onStep(-1), () => onStep(1)];
  const { touchProps, controlProps, isPressed } = useItemTaps({
    listId,
    item,
    view: 'button',
    animate: (id) => mark.current?.play(id),
    keys: { ArrowLeft: previous, ArrowRight: next },
    actions: { 'Next item': next, 'Previous item': previous },
  });

  const words = faceOf(list, item, now, isReady);
  const face = <ConfirmFace {...words} {...{ look, room, isPressed }} markRef={mark} />;
  const neighbour = (by) =>
    list.items[index + by] && (
      <View style={[styles.neighbour, { left: by * pitch, width: room.width }]}>
        <ConfirmFace {...faceOf(list, list.items[index + by], now)} {...{ look, room }} />
      </View>
    );

  return (
    <View style={styles.place} onLayout={measure}>
      {drag && (
        <motion.SwipeNeighbours>
          {neighbour(-1)}
          {neighbour(1)}
        </motion.SwipeNeighbours>
      )}
      <View
        testID="confirm-button"
        role="button"
        aria-label={`${item.title}, ${words.words.join(' · ')}, item ${index + 1} of ${list.items.length}`}
        aria-busy={!isReady}
        {...touchProps}
        {...controlProps}
        style={[styles.button, !isReady && dimmed]}
      >
        {motion ? (
          <motion.SwipeCard index={index} pitch={pitch} onDrag={beginSwipe} onSwipe={endSwipe}>
            {face}
          </motion.SwipeCard>
        ) : (
          <View style={styles.still}>{face}</View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  place: { flex: 1, marginHorizontal: GAP / 2 },
  button: { flex: 1, borderRadius: 18, userSelect: 'none', cursor: 'pointer', touchAction: 'none' },
  // This face is replaced when swiping joins, and a touch that began on it would go with it.
  still: { flex: 1, pointerEvents: 'none' },
  neighbour: { position: 'absolute', top: 0, bottom: 0 },
});

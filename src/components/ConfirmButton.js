import { useRef } from 'react';
import { preference } from '../checklists/preferences';
import useItemTaps from '../hooks/useItemTaps';
import { useItem, useStore } from '../hooks/useStore';
import { confirmedLine } from '../utils/wording';
import ConfirmFace from './ConfirmFace';

export default function ConfirmButton({ listId, itemId, place, scroll, isCompact, onStep }) {
  const mark = useRef(null);
  const item = useItem(listId, itemId, (found) => found);
  const [look, now] = useStore((state) => [preference(state, 'buttonStyle'), state.now]);
  const line = item.confirmed ? confirmedLine(item, now) : 'Tap to confirm';
  const [previous, next] = [() => onStep(-1), () => onStep(1)];
  const { props, isPressed } = useItemTaps({
    listId,
    item,
    view: 'button',
    scroll,
    animate: (id) => mark.current?.play(id),
    keys: { ArrowLeft: previous, ArrowRight: next },
    actions: { next: ['Next item', next], previous: ['Previous item', previous] },
  });
  return (
    <ConfirmFace
      testID="confirm-button"
      role="button"
      aria-label={`${item.title}, ${line}, item ${place}`}
      {...props}
      {...{ look, line, isPressed, isCompact }}
      title={item.title}
      isConfirmed={item.confirmed}
      markRef={mark}
    />
  );
}

import { useDeferredValue } from 'react';
import { View } from 'react-native';
import useReorder from '../hooks/useReorder';
import ReorderRow from './ReorderRow';

const FIRST_SCREENFUL = 12;

/** Rows that can be dragged or moved by buttons. `rows` is `[{ id, name }]`, and `drawRow(id)` should be stable. */
export default function ReorderList({ rows, drawRow, onMove }) {
  const { controls, shiftOf, draggedIndex } = useReorder(
    rows.map((row) => row.id),
    onMove,
  );
  // A long list shows its first rows at once, and the rest a moment later.
  const drawn = useDeferredValue(Infinity, FIRST_SCREENFUL);
  return (
    <View>
      {rows.slice(0, drawn).map(({ id, name }, index) => (
        <ReorderRow
          key={id}
          id={id}
          name={name}
          drawRow={drawRow}
          controls={controls}
          shift={shiftOf(index)}
          isDragged={index === draggedIndex}
        />
      ))}
    </View>
  );
}

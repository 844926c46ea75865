import { View } from 'react-native';
import useReorder from '../hooks/useReorder';
import ReorderRow from './ReorderRow';
import useMotion from './useMotion';

/** Rows that can be dragged or moved by buttons. `rows` is `[{ id, name }]`, and `drawRow(id)` should be stable. */
export default function ReorderList({ rows, drawRow, onMove }) {
  const { controls, shiftOf, draggedIndex } = useReorder(
    rows.map((row) => row.id),
    onMove,
  );
  const motion = useMotion();
  return (
    <View>
      {rows.map(({ id, name }, index) => (
        <ReorderRow
          key={id}
          id={id}
          name={name}
          drawRow={drawRow}
          controls={controls}
          DragLayer={motion?.ReorderLayer}
          shift={shiftOf(index)}
          isDragged={index === draggedIndex}
        />
      ))}
    </View>
  );
}

import { memo, useCallback, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStyles } from '../hooks/useTheme';
import { actionProps, onKeys } from '../utils/controls';
import IconButton from './IconButton';
import PillButton from './PillButton';
import Row from './Row';

// A drag with the mouse ends in a click on the handle.
const CLICK_AFTER_DRAG_MS = 100;

function RowContent({ id, name, drawRow, controls, DragLayer }) {
  const styles = useStyles(sheet);
  const [showsButtons, setShowsButtons] = useState(false);
  const droppedAt = useRef(-Infinity);
  const [up, down] = [() => controls.moveBy(id, -1), () => controls.moveBy(id, 1)];

  const noteDrop = useCallback(() => {
    droppedAt.current = performance.now();
  }, []);

  return (
    <>
      <Row style={styles.line}>
        <IconButton
          icon="menu"
          tone="muted"
          label={`Reorder ${name}`}
          aria-expanded={showsButtons}
          onPress={() =>
            performance.now() - droppedAt.current > CLICK_AFTER_DRAG_MS && setShowsButtons(!showsButtons)
          }
          onKeyDown={onKeys({ ArrowUp: up, ArrowDown: down })}
          {...actionProps({ 'Move up': up, 'Move down': down })}
        >
          {DragLayer && <DragLayer id={id} controls={controls} onEnd={noteDrop} />}
        </IconButton>
        {drawRow(id)}
      </Row>
      {showsButtons && (
        <Row wrap style={styles.buttons}>
          <PillButton inBar look="soft" icon="arrow-up" label="Move up" onPress={up} />
          <PillButton inBar look="soft" icon="arrow-down" label="Move down" onPress={down} />
        </Row>
      )}
    </>
  );
}

// A drag redraws the frames that shift, and not the fields inside them.
const StillContent = memo(RowContent);

function ReorderRow({ shift, isDragged, ...content }) {
  const styles = useStyles(sheet);
  return (
    <View
      onLayout={(event) => content.controls.measure(content.id, event.nativeEvent.layout.height)}
      style={[
        styles.frame,
        isDragged && styles.lifted,
        shift !== 0 && { transform: [{ translateY: shift }] },
      ]}
    >
      <StillContent {...content} />
    </View>
  );
}

export default memo(ReorderRow);

const sheet = (colors) =>
  StyleSheet.create({
    frame: {
      marginHorizontal: -12,
      borderTopWidth: 1,
      borderTopColor: colors.tint,
      backgroundColor: colors.card,
    },
    lifted: { zIndex: 1, borderRadius: 12, boxShadow: `0 4px 12px ${colors.edge}` },
    line: { gap: 0, paddingVertical: 2 },
    buttons: { paddingHorizontal: 12, paddingBottom: 8 },
  });

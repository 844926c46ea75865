import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { clearHint } from '../checklists/cursor';
import { isComplete, latestConfirmed, openItems } from '../checklists/progress';
import { autoResetText } from '../checklists/resets';
import { unconfirmItem } from '../checklists/ticks';
import useAnnouncement from '../hooks/useAnnouncement';
import { useList } from '../hooks/useStore';
import { useStyles } from '../hooks/useTheme';
import useTimer from '../hooks/useTimer';
import { apply } from '../services/store';
import { column } from '../utils/theme';
import { moment } from '../utils/wording';
import AppText from './AppText';
import Row from './Row';
import Touchable from './Touchable';

const HINT_MS = 3000;

function statusLine(list, latest, now) {
  if (isComplete(list))
    return latest.confirmedAt && `Done ${moment(Date.parse(latest.confirmedAt), now, 'at ')}`;
  if (list.autoReset) return autoResetText(list.autoReset, now);
  return list.items.length ? `${openItems(list).length} to go` : 'No items yet';
}

/** Hints, the reset notice, "You're set" and Undo share one strip of fixed height, so none of them moves a row. */
function StatusStrip({ listId }) {
  const styles = useStyles(sheet);
  const [isSet, latest, line, hint] = useList(listId, (list, state) => {
    const item = latestConfirmed(list);
    return [isComplete(list), item, statusLine(list, item, state.now), state.hint];
  });
  useTimer(hint, HINT_MS, () => apply(clearHint));
  useAnnouncement(hint?.text ?? (isSet ? "You're set" : null));
  const tone = isSet ? 'onMint' : 'text';

  return (
    <View style={styles.place}>
      <Row style={[styles.strip, isSet && styles.set]}>
        <View style={styles.words}>
          {isSet && (
            <AppText aria-live="polite" size={18} bold inBar tone={tone} numberOfLines={1}>
              {"You're set"}
            </AppText>
          )}
          <AppText
            aria-live="polite"
            size={isSet ? 12 : 14}
            bold={Boolean(hint)}
            inBar
            tone={tone}
            numberOfLines={2}
          >
            {hint?.text ?? line}
          </AppText>
        </View>
        {latest && (
          <Touchable
            once
            aria-label={`Undo ${latest.title}`}
            onPress={() => apply(unconfirmItem, { listId, itemId: latest.id })}
            style={styles.undo}
          >
            <AppText size={14} bold inBar centered tone="primary" numberOfLines={2}>
              {`Undo “${latest.title}”`}
            </AppText>
          </Touchable>
        )}
      </Row>
    </View>
  );
}

export default memo(StatusStrip);

const sheet = (colors) =>
  StyleSheet.create({
    place: { ...column, paddingHorizontal: 12, paddingVertical: 4 },
    strip: {
      height: 60,
      paddingLeft: 16,
      paddingRight: 6,
      borderRadius: 18,
      overflow: 'hidden',
      backgroundColor: colors.tint,
    },
    set: { backgroundColor: colors.mint },
    words: { flex: 1 },
    undo: {
      width: '46%',
      maxWidth: 260,
      paddingHorizontal: 10,
      borderRadius: 12,
      backgroundColor: colors.card,
    },
  });

import { memo, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { isOutOfTurn } from '../checklists/progress';
import { findList } from '../checklists/state';
import useItemTaps from '../hooks/useItemTaps';
import { useItem } from '../hooks/useStore';
import { useColors, useStyles } from '../hooks/useTheme';
import { stripedCard } from '../utils/theme';
import { confirmedLine } from '../utils/wording';
import AppText, { lineHeightOf } from './AppText';
import TickMark from './TickMark';

const BOX = 32;

function lookOf(list, item) {
  if (item.confirmed) return 'confirmed';
  if (!list.sequential) return 'open';
  return isOutOfTurn(list, item) ? 'waiting' : 'next';
}

const LINES = { open: 'Tap to confirm', next: 'Up next: tap to confirm', waiting: 'Waiting its turn' };
const LINE_TONES = { confirmed: 'done', next: 'primary' };

// Each row reads its own item from the store, so a tick redraws that row and not the list.
function ItemRow({ listId, itemId, fontScale, scroll, focus }) {
  const [item, look, isDisabled, line] = useItem(listId, itemId, (found, state) => {
    const list = findList(state, listId);
    const foundLook = lookOf(list, found);
    return [found, foundLook, isOutOfTurn(list, found), LINES[foundLook] ?? confirmedLine(found, state.now)];
  });
  const [styles, colors] = [useStyles(sheet), useColors()];
  const { props, isPressed } = useItemTaps({
    listId,
    item,
    view: 'list',
    scroll,
    isDisabled,
    keys: focus.keysFor(item.id),
  });
  const ref = useCallback((view) => focus.track(item.id, view), [focus, item.id]);
  // The status has the same room whatever it says, so a confirm never changes the row's height.
  const lines = fontScale > 1.1 ? 2 : 1;

  return (
    <View
      ref={ref}
      role="checkbox"
      aria-checked={item.confirmed}
      aria-disabled={isDisabled}
      aria-label={`${item.title}, ${line}`}
      {...props}
      style={[styles.row, styles[look], isPressed && styles.pressed]}
    >
      <View style={[styles.box, item.confirmed && styles.ticked, look === 'waiting' && styles.idleBox]}>
        {item.confirmed && <TickMark size={BOX} color={colors.onMint} />}
      </View>
      <View style={styles.words}>
        <AppText size={18} bold tone={look === 'waiting' ? 'muted' : 'text'}>
          {item.title}
        </AppText>
        <AppText
          size={14}
          tone={LINE_TONES[look] ?? 'muted'}
          numberOfLines={lines}
          style={lines > 1 && { minHeight: lines * lineHeightOf(14) * fontScale }}
        >
          {line}
        </AppText>
      </View>
    </View>
  );
}

export default memo(ItemRow);

const sheet = (colors) =>
  StyleSheet.create({
    row: {
      ...stripedCard(colors),
      marginHorizontal: 12,
      marginVertical: 4,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 12,
      paddingVertical: 12,
      userSelect: 'none',
      cursor: 'pointer',
    },
    open: { borderLeftColor: colors.primary },
    next: { borderLeftColor: colors.primary, boxShadow: `0 0 0 2px ${colors.primary}` },
    waiting: { borderLeftColor: colors.tint, cursor: 'auto' },
    confirmed: { borderLeftColor: colors.mint, backgroundColor: colors.doneSoft },
    pressed: { backgroundColor: colors.tint },
    box: {
      width: BOX,
      height: BOX,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: 8,
      borderWidth: 2,
      borderColor: colors.primary,
    },
    ticked: { borderColor: colors.mint, backgroundColor: colors.mint },
    idleBox: { borderColor: colors.outline, borderStyle: 'dashed' },
    words: { flex: 1 },
  });

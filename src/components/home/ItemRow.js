import { memo, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { tickLine } from '../../checklists/answers';
import { standingOf } from '../../checklists/freshness';
import { isOutOfTurn } from '../../checklists/progress';
import { findList } from '../../checklists/state';
import useItemTaps from '../../hooks/useItemTaps';
import { useItem } from '../../hooks/useStore';
import { useStyles } from '../../hooks/useTheme';
import { stripedCard, TICK_TONES } from '../../utils/theme';
import AppText, { lineHeightOf } from '../AppText';
import TickBox from './TickBox';

function lookOf(state, list, item) {
  if (item.confirmed) return standingOf(list, item, state.now);
  if (list.sequential) return isOutOfTurn(list, item) ? 'waiting' : 'next';
  return state.cursorId === item.id ? 'pointed' : 'open';
}

const SPOKEN = { open: 'not confirmed', pointed: 'not confirmed', waiting: 'waiting its turn' };

// Each row reads its own item from the store, so a tick redraws that row and not the list.
function ItemRow({ listId, itemId, fontScale, isNarrow, focus }) {
  const [item, look, isHeldBack, now] = useItem(listId, itemId, (found, state) => {
    const list = findList(state, listId);
    return [found, lookOf(state, list, found), isOutOfTurn(list, found), found.confirmed && state.now];
  });
  const styles = useStyles(sheet);
  const { touchProps, controlProps, isPressed } = useItemTaps({
    listId,
    item,
    view: 'list',
    isOutOfTurn: isHeldBack,
    keys: focus.keysFor(item.id),
  });
  const ref = useCallback((view) => focus.track(item.id, view), [focus, item.id]);

  const status = item.confirmed ? tickLine(item, look, now) : look === 'next' && 'Up next';
  const size = isNarrow ? 12 : 14;
  // The status keeps its room while there is none, so a confirm never changes the row's height.
  const statusHeight = (fontScale > 1.3 ? 2 : 1) * lineHeightOf(size) * fontScale;

  return (
    <View
      ref={ref}
      id={item.id}
      role="checkbox"
      aria-checked={item.confirmed}
      aria-disabled={isHeldBack}
      aria-label={`${item.title}, ${status || SPOKEN[look]}`}
      {...touchProps}
      {...controlProps}
      style={[styles.row, styles[look], isPressed && styles.pressed]}
    >
      <TickBox look={look} />
      <View style={[styles.words, !status && { paddingVertical: statusHeight / 2 }]}>
        <AppText bold tone={look === 'waiting' ? 'muted' : 'text'}>
          {item.title}
        </AppText>
        {status && (
          <View style={{ minHeight: statusHeight }}>
            <AppText size={size} tone={TICK_TONES[look]?.ink ?? 'primary'}>
              {status}
            </AppText>
          </View>
        )}
      </View>
    </View>
  );
}

export default memo(ItemRow);

const sheet = (colors) => {
  const outlined = { borderLeftColor: colors.primary, boxShadow: `0 0 0 2px ${colors.primary}` };
  return StyleSheet.create({
    row: {
      ...stripedCard(colors),
      marginHorizontal: 12,
      marginVertical: 3,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 12,
      paddingVertical: 7,
      paddingLeft: 12,
      paddingRight: 6,
      userSelect: 'none',
      cursor: 'pointer',
    },
    open: { borderLeftColor: colors.primary },
    next: outlined,
    pointed: outlined,
    waiting: { borderLeftColor: colors.tint, cursor: 'auto' },
    fresh: { borderLeftColor: colors.mint, backgroundColor: colors.doneSoft },
    old: { borderLeftColor: colors.old, backgroundColor: colors.oldSoft },
    pressed: { backgroundColor: colors.tint },
    words: { flex: 1 },
  });
};

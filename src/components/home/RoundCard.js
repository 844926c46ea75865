import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { tickLine } from '../../checklists/answers';
import useDrawnCount from '../../hooks/useDrawnCount';
import { useStyles } from '../../hooks/useTheme';
import { cardSurface, TARGET, TICK_TONES } from '../../utils/theme';
import AppText from '../AppText';
import Icon from '../Icon';
import Touchable from '../Touchable';
import TickBox from './TickBox';

// A cleared round has no tick boxes, so that it can't be taken for today's.
const PAST_ICONS = { cleared: 'clock', missed: 'x' };
const INKS = { fresh: 'done', old: 'old', cleared: 'old', open: 'muted', missed: 'danger' };

const Entry = memo(function Entry({ item, standing, now, onOpen }) {
  const styles = useStyles(sheet);
  const line = item.confirmed ? tickLine(item, standing, now) : 'Not confirmed';
  const Frame = onOpen ? Touchable : View;
  const behaviour = onOpen ? { onPress: () => onOpen(item) } : { accessible: true };
  return (
    <Frame aria-label={`${item.title}, ${line}`} {...behaviour} style={styles.entry}>
      {PAST_ICONS[standing] ? (
        <Icon name={PAST_ICONS[standing]} tone={INKS[standing]} />
      ) : (
        <TickBox look={standing} />
      )}
      <View style={styles.words}>
        <AppText bold>{item.title}</AppText>
        <AppText size={14} tone={INKS[standing]}>
          {line}
        </AppText>
      </View>
    </Frame>
  );
});

/** The answer on one card: a verdict, then every item with its time. `onOpen` makes the items buttons. */
export default function RoundCard({ standing, title, when, entries, now, onOpen }) {
  const styles = useStyles(sheet);
  const tone = standing === 'fresh' ? TICK_TONES.fresh.onFill : 'text';
  return (
    <View testID="round-summary" style={styles.card}>
      <View style={[styles.verdict, styles[standing]]}>
        <AppText role="heading" aria-level={2} size={24} bold tone={tone}>
          {title}
        </AppText>
        {when && <AppText tone={tone}>{when}</AppText>}
      </View>
      {entries.slice(0, useDrawnCount(entries.length)).map((entry, index) => (
        <Entry key={entry.item.id ?? index} {...entry} now={now} onOpen={onOpen} />
      ))}
    </View>
  );
}

const sheet = (colors) =>
  StyleSheet.create({
    card: { ...cardSurface(colors), padding: 0, borderRadius: 18, overflow: 'hidden' },
    verdict: { paddingHorizontal: 16, paddingVertical: 10 },
    fresh: { backgroundColor: colors.mint },
    old: { backgroundColor: colors.oldSoft },
    entry: {
      minHeight: TARGET,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 12,
      paddingHorizontal: 16,
      paddingVertical: 4,
      borderTopWidth: 1,
      borderTopColor: colors.tint,
    },
    words: { flex: 1 },
  });

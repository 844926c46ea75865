import { StyleSheet, View } from 'react-native';
import { confirmedCount, ringFraction } from '../checklists/progress';
import { ruleSummary } from '../checklists/resets';
import useAnnouncement from '../hooks/useAnnouncement';
import { useList } from '../hooks/useStore';
import AppText from './AppText';
import ProgressRing from './ProgressRing';
import Row from './Row';

export default function ProgressSummary({ listId, isTight }) {
  const [name, confirmed, total, rule] = useList(listId, (list, { now }) => [
    list.name,
    confirmedCount(list),
    list.items.length,
    ruleSummary(list.resetRule, now),
  ]);
  const spoken = `${confirmed} of ${total} confirmed`;
  useAnnouncement(spoken);
  return (
    <Row style={[styles.summary, isTight && styles.tight]}>
      <ProgressRing fraction={ringFraction(confirmed, total)} />
      <View style={styles.words}>
        <Row spread>
          <AppText bold inBar numberOfLines={1}>
            {name}
          </AppText>
          <AppText
            testID="progress-count"
            aria-live="polite"
            aria-label={spoken}
            size={isTight ? 18 : 24}
            bold
            inBar
            style={styles.count}
          >
            {`${confirmed} / ${total}`}
          </AppText>
        </Row>
        <AppText size={12} tone="muted" inBar numberOfLines={isTight ? 1 : 2}>
          {rule}
        </AppText>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 12, paddingHorizontal: 12, paddingBottom: 10 },
  tight: { gap: 8, paddingHorizontal: 8, paddingBottom: 2 },
  words: { flex: 1 },
  count: { flexShrink: 0, fontVariant: ['tabular-nums'] },
});

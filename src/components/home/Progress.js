import { StyleSheet } from 'react-native';
import { oldTicks } from '../../checklists/freshness';
import { confirmedCount, ringFraction } from '../../checklists/progress';
import useAnnouncement from '../../hooks/useAnnouncement';
import { useList } from '../../hooks/useStore';
import AppText from '../AppText';
import ProgressRing from './ProgressRing';

export default function Progress({ listId }) {
  const [confirmed, old, total] = useList(listId, (list, { now }) => [
    confirmedCount(list),
    oldTicks(list, now).length,
    list.items.length,
  ]);
  const spoken = `${confirmed} of ${total} confirmed${old ? `, ${old} old` : ''}`;
  useAnnouncement(spoken);
  return (
    <>
      <ProgressRing confirmed={ringFraction(confirmed, total)} fresh={ringFraction(confirmed - old, total)} />
      <AppText
        testID="progress-count"
        aria-live="polite"
        aria-label={spoken}
        size={18}
        bold
        inBar
        style={styles.count}
      >
        {`${confirmed} / ${total}`}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  count: { flexShrink: 0, marginHorizontal: 8, fontVariant: ['tabular-nums'] },
});

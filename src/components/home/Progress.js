import { StyleSheet } from 'react-native';
import { oldTicks } from '../../checklists/freshness';
import { confirmedCount, ringFraction } from '../../checklists/progress';
import useAnnouncement from '../../hooks/useAnnouncement';
import { useList, useTrailingList } from '../../hooks/useStore';
import AppText from '../AppText';
import ProgressRing from './ProgressRing';

const countsOf = (list, { now }) => [confirmedCount(list), oldTicks(list, now).length, list.items.length];

const spokenCount = ([confirmed, old, total]) =>
  `${confirmed} of ${total} confirmed${old ? `, ${old} old` : ''}`;

function Ring({ listId }) {
  const counts = useTrailingList(listId, countsOf);
  const [confirmed, old, total] = counts;
  useAnnouncement(spokenCount(counts));
  return (
    <ProgressRing confirmed={ringFraction(confirmed, total)} fresh={ringFraction(confirmed - old, total)} />
  );
}

function Count({ listId }) {
  const counts = useList(listId, countsOf);
  const [confirmed, , total] = counts;
  return (
    <AppText
      testID="progress-count"
      aria-live="polite"
      aria-label={spokenCount(counts)}
      size={18}
      bold
      inBar
      style={styles.count}
    >
      {`${confirmed} / ${total}`}
    </AppText>
  );
}

export default function Progress({ listId }) {
  return (
    <>
      <Ring listId={listId} />
      <Count listId={listId} />
    </>
  );
}

const styles = StyleSheet.create({
  count: { flexShrink: 0, marginHorizontal: 8, fontVariant: ['tabular-nums'] },
});

import { memo } from 'react';
import { StyleSheet } from 'react-native';
import useAnnouncement from '../hooks/useAnnouncement';
import AppText from './AppText';
import IconButton from './IconButton';
import Row from './Row';

function Pager({ title, index, total, onStep }) {
  const place = `${index + 1} of ${total}`;
  const spoken = `${title}, item ${place}`;
  useAnnouncement(spoken);
  return (
    <Row spread style={styles.pager}>
      <IconButton
        soft
        icon="chevron-left"
        label="Previous"
        disabled={index === 0}
        onPress={() => onStep(-1)}
      />
      <AppText aria-live="polite" aria-label={spoken} bold inBar tone="muted">
        {place}
      </AppText>
      <IconButton
        soft
        icon="chevron-right"
        label="Next"
        disabled={index === total - 1}
        onPress={() => onStep(1)}
      />
    </Row>
  );
}

export default memo(Pager);

const styles = StyleSheet.create({ pager: { paddingHorizontal: 12, paddingVertical: 4 } });

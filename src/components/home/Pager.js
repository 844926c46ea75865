import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStyles } from '../../hooks/useTheme';
import IconButton from '../IconButton';
import Row from '../Row';

const MOST_DOTS = 12;

/** Shows the place by dots, not numbers, which would compete with the count. A long list shares its dots out. */
function Pager({ spoken, index, total, hasSummary, onStep }) {
  const styles = useStyles(sheet);
  const dots = Math.min(total, MOST_DOTS);
  const current = Math.floor((index * dots) / total);
  return (
    <Row spread style={styles.pager}>
      <IconButton
        repeats
        icon="chevron-left"
        label="Previous"
        disabled={index === 0}
        onPress={() => onStep(-1)}
      />
      <Row role="img" aria-live="polite" aria-label={spoken} style={styles.dots}>
        {Array.from({ length: dots }, (_, dot) => (
          <View key={dot} style={[styles.dot, dot === current && styles.current]} />
        ))}
      </Row>
      <IconButton
        repeats
        icon="chevron-right"
        label="Next"
        disabled={index === total - 1 && !hasSummary}
        onPress={() => onStep(1)}
      />
    </Row>
  );
}

export default memo(Pager);

const sheet = (colors) =>
  StyleSheet.create({
    pager: { paddingHorizontal: 12 },
    dots: { gap: 6 },
    dot: { width: 6, height: 6, borderRadius: 3, backgroundColor: colors.outline },
    current: { width: 18, backgroundColor: colors.primary },
  });

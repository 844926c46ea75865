import { StyleSheet, View } from 'react-native';
import { useStyles } from '../hooks/useTheme';
import { cardSurface } from '../utils/theme';
import AppText from './AppText';
import ProLock from './ProLock';
import Row from './Row';

export default function Section({ title, note, isLocked, children }) {
  const styles = useStyles(sheet);
  return (
    <View style={styles.card}>
      {title && (
        <Row spread>
          <AppText role="heading" aria-level={2} size={18} bold>
            {title}
          </AppText>
          {isLocked && <ProLock />}
        </Row>
      )}
      {children}
      {note && (
        <AppText size={14} tone="muted">
          {note}
        </AppText>
      )}
    </View>
  );
}

const sheet = (colors) => StyleSheet.create({ card: { ...cardSurface(colors), gap: 12 } });

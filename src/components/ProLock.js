import { StyleSheet } from 'react-native';
import { useStyles } from '../hooks/useTheme';
import AppText from './AppText';
import Icon from './Icon';
import Row from './Row';

export default function ProLock({ label = 'Pro' }) {
  const styles = useStyles(sheet);
  return (
    <Row style={styles.chip}>
      <Icon name="lock" size={14} />
      <AppText size={12} bold tone="primary" inBar>
        {label}
      </AppText>
    </Row>
  );
}

const sheet = (colors) =>
  StyleSheet.create({
    chip: { gap: 4, borderRadius: 8, paddingHorizontal: 8, paddingVertical: 4, backgroundColor: colors.tint },
  });

import { StyleSheet, View } from 'react-native';
import AppText from './AppText';
import Icon from './Icon';
import Row from './Row';

/** One point of an explanation. */
export default function FeatureLine({ icon, title, text }) {
  return (
    <Row style={styles.point}>
      <Icon name={icon} size={24} />
      <View style={styles.words}>
        <AppText bold>{title}</AppText>
        <AppText size={14} tone="muted">
          {text}
        </AppText>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({ point: { gap: 16 }, words: { flex: 1 } });

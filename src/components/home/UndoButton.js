import { StyleSheet } from 'react-native';
import { unconfirmItem } from '../../checklists/confirmations';
import { apply } from '../../services/store';
import AppText from '../AppText';
import Icon from '../Icon';
import Touchable from '../Touchable';

/** Takes back the tick of `item`. It `isAlone` when it has its line to itself. */
export default function UndoButton({ verb, listId, item, isAlone }) {
  return (
    <Touchable
      aria-label={`${verb} ${item.title}`}
      onPress={() => apply(unconfirmItem, { listId, itemId: item.id })}
      style={[styles.button, !isAlone && styles.beside]}
    >
      <Icon name="corner-up-left" size={16} />
      <AppText size={14} bold inBar tone="primary" numberOfLines={2}>
        {`${verb} “${item.title}”`}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexShrink: 1, marginLeft: 'auto', flexDirection: 'row', alignItems: 'center', gap: 6 },
  beside: { maxWidth: '48%' },
});

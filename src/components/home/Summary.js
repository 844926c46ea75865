import { ScrollView, StyleSheet, View } from 'react-native';
import { currentRound } from '../../checklists/answers';
import { goToItem, isArriving } from '../../checklists/cursor';
import useItemTaps from '../../hooks/useItemTaps';
import { useList } from '../../hooks/useStore';
import { apply } from '../../services/store';
import RoundCard from './RoundCard';

const open = (item) => apply(goToItem, { itemId: item.id });

const NO_ITEM = { id: null, confirmed: false };

// Taps still meant for the last item stay the large button's: a double-tap takes its tick back, and no more.
function LingeringButton({ listId }) {
  const { touchProps } = useItemTaps({ listId, item: NO_ITEM, view: 'button' });
  return (
    <View
      testID="lingering-button"
      aria-hidden
      collapsable={false}
      {...touchProps}
      style={StyleSheet.absoluteFill}
    />
  );
}

/** Where Button view ends once every item is confirmed. */
export default function Summary({ listId }) {
  const [list, now, isNew] = useList(listId, (found, state) => [found, state.now, isArriving(state)]);
  return (
    <>
      <ScrollView contentContainerStyle={styles.content}>
        <RoundCard {...currentRound(list, now)} now={now} onOpen={open} />
      </ScrollView>
      {isNew && <LingeringButton listId={listId} />}
    </>
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: 12, paddingBottom: 8 } });

import { StyleSheet, useWindowDimensions } from 'react-native';
import { verdictOf } from '../../checklists/answers';
import { cursorIndex, goToItem, nextOpenItem, showsSummary } from '../../checklists/cursor';
import { openItems } from '../../checklists/progress';
import useAnnouncement from '../../hooks/useAnnouncement';
import { useTrailingList } from '../../hooks/useStore';
import { useStyles } from '../../hooks/useTheme';
import { apply } from '../../services/store';
import AppText from '../AppText';
import PillButton from '../PillButton';
import Touchable from '../Touchable';
import ResetButton from './ResetButton';

// The slot is half the screen wide, so any larger and its words would crowd out the items.
const TEXT_SCALE = 1.5;

const goTo = (itemId) => apply(goToItem, { itemId });

function stepOf(list, state) {
  const isButtonView = state.preferences.lastViewMode === 'button';
  const next = nextOpenItem(state, list);
  if (!next) return { ...verdictOf(list, state.now), isSummary: showsSummary(state, list), isButtonView };
  return {
    nextId: next.id,
    text: `${openItems(list).length} to go · Next: ${next.title}`,
    // While the large button shows an open item, that is the thing to press.
    isQuiet: isButtonView && !list.items[cursorIndex(state, list)].confirmed,
  };
}

/** The bar's main slot: the way to the next open item, or else the verdict. */
export default function NextStep({ listId }) {
  const styles = useStyles(sheet);
  const { nextId, text, isQuiet, standing, title, when, isSummary, isButtonView } = useTrailingList(
    listId,
    stepOf,
  );
  const lines = useWindowDimensions().fontScale > 1.2 ? 3 : 2;
  useAnnouncement(title);

  if (nextId) {
    return (
      <Touchable
        aria-label={text}
        onPress={() => goTo(nextId)}
        style={[styles.slot, isQuiet ? styles.quiet : styles.loud]}
      >
        <AppText
          size={14}
          bold
          tone={isQuiet ? 'primary' : 'onPrimary'}
          numberOfLines={lines}
          maxFontSizeMultiplier={TEXT_SCALE}
        >
          {text}
        </AppText>
      </Touchable>
    );
  }
  if (isSummary) {
    return (
      <ResetButton
        listId={listId}
        as={PillButton}
        inBar
        look="soft"
        label="Start again"
        style={styles.slot}
      />
    );
  }
  const tone = standing === 'fresh' ? 'onMint' : 'text';
  return (
    <Touchable
      disabled={!isButtonView}
      role={isButtonView ? 'button' : 'status'}
      onPress={() => goTo(null)}
      style={[styles.slot, styles[standing]]}
    >
      <AppText aria-live="polite" bold tone={tone} maxFontSizeMultiplier={TEXT_SCALE}>
        {title}
      </AppText>
      <AppText size={12} tone={tone} maxFontSizeMultiplier={TEXT_SCALE}>
        {when}
      </AppText>
    </Touchable>
  );
}

const sheet = (colors) =>
  StyleSheet.create({
    slot: { flex: 1, paddingHorizontal: 12, paddingVertical: 2, borderRadius: 12 },
    loud: { backgroundColor: colors.primary },
    quiet: { backgroundColor: colors.tint },
    fresh: { backgroundColor: colors.mint },
    old: { backgroundColor: colors.oldSoft },
  });

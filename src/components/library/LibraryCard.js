import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { countText, lastRoundLine, oldTicksNotice } from '../../checklists/answers';
import { lastResetText } from '../../checklists/resets';
import { useStyles } from '../../hooks/useTheme';
import { column, stripedCard } from '../../utils/theme';
import AppText from '../AppText';
import IconButton from '../IconButton';
import ProLock from '../ProLock';
import Row from '../Row';
import Toggle from '../Toggle';

function statusLines(list, now) {
  const progress = [`${countText(list.items)} confirmed`, lastResetText(list, now)]
    .filter(Boolean)
    .join(' · ');
  return [progress, oldTicksNotice(list, now), lastRoundLine(list, now)].filter(Boolean).join('\n');
}

function LibraryCard({ list, isLocked, now, actions }) {
  const styles = useStyles(sheet);
  return (
    <View style={styles.slot}>
      <View style={[styles.card, list.isActive && styles.active]}>
        <Row spread style={styles.words}>
          <AppText size={18} bold>
            {list.name}
          </AppText>
          {isLocked && <ProLock label="Locked" />}
        </Row>
        <AppText size={14} tone="muted" style={styles.words}>
          {statusLines(list, now)}
        </AppText>
        <Row wrap style={styles.controls}>
          <Toggle
            label="Active"
            aria-label={`Active: ${list.name}`}
            value={list.isActive}
            onChange={(isActive) => actions.activate(list, isActive)}
            style={styles.toggle}
          />
          <Row style={styles.controls}>
            <IconButton
              icon={isLocked ? 'eye' : 'edit-2'}
              label={`${isLocked ? 'View' : 'Edit'} ${list.name}`}
              onPress={() => actions.open(list)}
            />
            <IconButton
              icon="copy"
              label={`Duplicate ${list.name}`}
              onPress={() => actions.duplicate(list)}
            />
            <IconButton
              icon="trash-2"
              tone="danger"
              label={`Delete ${list.name}`}
              onPress={() => actions.askToDelete(list)}
            />
          </Row>
        </Row>
      </View>
    </View>
  );
}

export default memo(LibraryCard);

const sheet = (colors) =>
  StyleSheet.create({
    slot: { ...column, paddingHorizontal: 12, paddingTop: 12 },
    card: { ...stripedCard(colors), gap: 2, paddingBottom: 4, paddingRight: 4 },
    active: { borderLeftColor: colors.primary },
    words: { paddingRight: 12 },
    controls: { gap: 0 },
    toggle: { flexGrow: 1 },
  });

import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { switchView } from '../../checklists/cursor';
import { useStyles } from '../../hooks/useTheme';
import { apply } from '../../services/store';
import { column } from '../../utils/theme';
import Row from '../Row';
import Segments from '../Segments';
import ChecklistTabs from './ChecklistTabs';
import NextStep from './NextStep';
import StatusLines from './StatusLines';

const VIEWS = [
  { id: 'button', name: 'Button', icon: 'square' },
  { id: 'list', name: 'List', icon: 'list' },
];

/** All that a thumb needs below the items. It grows upwards, so nothing in it moves a row. */
function BottomBar({ listId, mode }) {
  const styles = useStyles(sheet);
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingBottom: Math.max(bottom, 6) }]}>
      <StatusLines listId={listId} />
      <Row style={styles.main}>
        <Segments
          label="View"
          options={VIEWS}
          value={mode}
          onChange={(id) => apply(switchView, { mode: id })}
          style={styles.views}
        />
        <NextStep listId={listId} />
      </Row>
      <ChecklistTabs listId={listId} />
    </View>
  );
}

export default memo(BottomBar);

const sheet = (colors) =>
  StyleSheet.create({
    bar: {
      ...column,
      gap: 4,
      paddingHorizontal: 12,
      paddingTop: 4,
      borderTopLeftRadius: 18,
      borderTopRightRadius: 18,
      backgroundColor: colors.card,
      boxShadow: `0 -2px 6px ${colors.shadow}`,
    },
    main: { alignItems: 'stretch' },
    views: { width: 104 },
  });

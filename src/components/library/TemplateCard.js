import { StyleSheet } from 'react-native';
import { describeRule, startingRule } from '../../checklists/resetKinds';
import { useStyles } from '../../hooks/useTheme';
import { stripedCard } from '../../utils/theme';
import { countOf } from '../../utils/wording';
import AppText from '../AppText';
import Touchable from '../Touchable';

export default function TemplateCard({ template, onPress }) {
  const styles = useStyles(sheet);
  const { name, items } = template;
  return (
    <Touchable onPress={onPress} style={styles.card}>
      <AppText size={18} bold>
        {name}
      </AppText>
      <AppText size={14} bold tone="primary">
        {`${countOf(items.length, 'item')} · ${describeRule(startingRule(template))}`}
      </AppText>
      <AppText size={14} tone="muted">
        {items.join(' · ')}
      </AppText>
    </Touchable>
  );
}

const sheet = (colors) =>
  StyleSheet.create({ card: { ...stripedCard(colors), gap: 4, borderLeftColor: colors.primary } });

import { useState } from 'react';
import { StyleSheet } from 'react-native';
import templates from '../assets/templates.json';
import { canCreate } from '../checklists/library';
import { describeRule, startingRule } from '../checklists/resetKinds';
import AppText from '../components/AppText';
import MessageDialog from '../components/MessageDialog';
import Page from '../components/Page';
import PillButton from '../components/PillButton';
import ScrollArea from '../components/ScrollArea';
import Touchable from '../components/Touchable';
import useCreateList from '../hooks/useCreateList';
import useProGate from '../hooks/useProGate';
import { useStyles } from '../hooks/useTheme';
import { getState } from '../services/store';
import { stripedCard } from '../utils/theme';
import { countOf } from '../utils/wording';

export default function TemplatesScreen() {
  const styles = useStyles(sheet);
  const { create, dialog } = useCreateList('replace');
  // Asked once: a free user's one checklist may be the one made here.
  const [isAllowed] = useState(() => canCreate(getState()));
  useProGate(isAllowed);
  return (
    <Page
      title="Templates"
      footer={<PillButton look="soft" label="Blank checklist" onPress={() => create(null)} />}
    >
      <ScrollArea>
        {templates.map((template) => (
          <Touchable key={template.id} onPress={() => create(template.id)} style={styles.card}>
            <AppText size={18} bold>
              {template.name}
            </AppText>
            <AppText size={14} bold tone="primary">
              {`${countOf(template.items.length, 'item')} · ${describeRule(startingRule(template))}`}
            </AppText>
            <AppText size={14} tone="muted">
              {template.items.join(' · ')}
            </AppText>
          </Touchable>
        ))}
      </ScrollArea>
      <MessageDialog {...dialog} />
    </Page>
  );
}

const sheet = (colors) =>
  StyleSheet.create({ card: { ...stripedCard(colors), gap: 4, borderLeftColor: colors.primary } });

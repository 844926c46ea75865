import { useNavigation } from '@react-navigation/native';
import { useList } from '../hooks/useStore';
import AppText from './AppText';
import Page from './Page';
import PillButton from './PillButton';
import ScrollArea from './ScrollArea';
import Section from './Section';

export default function LockedChecklist({ listId }) {
  const navigation = useNavigation();
  const [name, items] = useList(listId, (list) => [list.name, list.items]);
  return (
    <Page
      title="View checklist"
      footer={
        <PillButton icon="lock" label="Unlock with Pro" onPress={() => navigation.navigate('Paywall')} />
      }
    >
      <ScrollArea>
        <Section title={name} isLocked note="This checklist is kept whole, and is read-only without Pro.">
          {items.map((item) => (
            <AppText key={item.id}>{item.title}</AppText>
          ))}
        </Section>
      </ScrollArea>
    </Page>
  );
}

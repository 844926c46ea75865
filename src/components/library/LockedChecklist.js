import { useNavigation } from '@react-navigation/native';
import { currentRound } from '../../checklists/answers';
import { describeRule } from '../../checklists/resetKinds';
import { useList } from '../../hooks/useStore';
import AppText from '../AppText';
import RoundCard from '../home/RoundCard';
import Page from '../Page';
import PillButton from '../PillButton';
import ScrollArea from '../ScrollArea';
import Section from '../Section';

export default function LockedChecklist({ listId }) {
  const navigation = useNavigation();
  const [list, now] = useList(listId, (found, state) => [found, state.now]);
  const { name, resetRule, geo } = list;
  return (
    <Page
      title="View checklist"
      footer={
        <PillButton icon="lock" label="Unlock with Pro" onPress={() => navigation.navigate('Paywall')} />
      }
    >
      <ScrollArea>
        <Section title={name} isLocked note="This checklist is kept whole, and is read-only without Pro.">
          <AppText>{describeRule(resetRule)}</AppText>
          <AppText>{geo ? `Place: ${geo.label} · ${geo.radiusM} m` : 'No place'}</AppText>
        </Section>
        <RoundCard {...currentRound(list, now)} now={now} />
      </ScrollArea>
    </Page>
  );
}

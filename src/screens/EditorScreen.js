import { useEffect, useState } from 'react';
import { renameList, setSequential } from '../checklists/editing';
import { dropBlankLists } from '../checklists/library';
import { describeRule } from '../checklists/resetKinds';
import { isLocked, MAX_TABS } from '../checklists/tabs';
import Banner from '../components/Banner';
import DraftField from '../components/DraftField';
import ItemComposer from '../components/ItemComposer';
import ItemsEditor from '../components/ItemsEditor';
import LocationEntry from '../components/LocationEntry';
import LockedChecklist from '../components/library/LockedChecklist';
import MissingChecklist from '../components/MissingChecklist';
import Page from '../components/Page';
import PillButton from '../components/PillButton';
import ResetRuleEditor from '../components/editor/ResetRuleEditor';
import ScrollArea from '../components/ScrollArea';
import Section from '../components/Section';
import Toggle from '../components/Toggle';
import { useList } from '../hooks/useStore';
import { apply } from '../services/store';

const IN_LIBRARY = `This checklist is in the library, not on Home, which has room for ${MAX_TABS}. Make it active there to use it.`;

function NameSection({ listId }) {
  const name = useList(listId, (list) => list.name);
  return (
    <Section title="Name">
      <DraftField
        label="Checklist name"
        selectTextOnFocus
        value={name}
        onSave={(text) => apply(renameList, { listId, text })}
      />
    </Section>
  );
}

function OrderSection({ listId }) {
  const sequential = useList(listId, (list) => list.sequential);
  return (
    <Section title="Order" note="Items are confirmed one at a time, in the order above.">
      <Toggle
        label="Sequential mode"
        value={sequential}
        onChange={(value) => apply(setSequential, { listId, sequential: value })}
      />
    </Section>
  );
}

export default function EditorScreen({ route, navigation }) {
  const { listId } = route.params;
  const status = useList(listId, (list, state) => ({
    isLocked: isLocked(state, list),
    isActive: list.isActive,
    rule: describeRule(list.resetRule),
  }));
  const [startedBlank] = useState(useList(listId, (list) => list.items.length === 0));
  useEffect(() => () => apply(dropBlankLists), []);

  if (!status) return <MissingChecklist />;
  if (status.isLocked) return <LockedChecklist listId={listId} />;
  return (
    <Page
      title="Edit checklist"
      subtitle={status.rule}
      action={<PillButton inBar label="Done" onPress={navigation.goBack} />}
      footer={<ItemComposer listId={listId} autoFocus={startedBlank} />}
    >
      <ScrollArea>
        <Banner text={!status.isActive && IN_LIBRARY} />
        <NameSection listId={listId} />
        <ResetRuleEditor listId={listId} />
        <ItemsEditor listId={listId} />
        <OrderSection listId={listId} />
        <LocationEntry listId={listId} />
      </ScrollArea>
    </Page>
  );
}

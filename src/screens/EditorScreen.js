import { useState } from 'react';
import { renameList, setSequential } from '../checklists/editing';
import { closeEditor, isStarted } from '../checklists/library';
import { ruleTitle } from '../checklists/ruleWording';
import { findList } from '../checklists/state';
import { isLocked, MAX_TABS } from '../checklists/tabs';
import Banner from '../components/Banner';
import DraftField from '../components/DraftField';
import ItemComposer from '../components/editor/ItemComposer';
import ItemsEditor from '../components/editor/ItemsEditor';
import LocationEntry from '../components/editor/LocationEntry';
import ResetRuleEditor from '../components/editor/ResetRuleEditor';
import UndoLine from '../components/editor/UndoLine';
import LockedChecklist from '../components/library/LockedChecklist';
import MissingChecklist from '../components/MissingChecklist';
import Page from '../components/Page';
import PillButton from '../components/PillButton';
import ScrollArea from '../components/ScrollArea';
import Section from '../components/Section';
import Toggle from '../components/Toggle';
import { useList } from '../hooks/useStore';
import { apply, getState } from '../services/store';

const IN_LIBRARY = `This checklist is in the library, not on Home, which has room for ${MAX_TABS}. Make it active there to use it.`;

const DROP_QUESTION = {
  title: 'Discard this checklist?',
  message: 'It has no items, so its name, reset rule and place would go with it.',
  label: 'Discard',
};

function askBeforeDropping(listId) {
  const list = findList(getState(), listId);
  return list && isStarted(list) ? DROP_QUESTION : null;
}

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
  const note = sequential
    ? 'Items are confirmed one at a time, in the order above.'
    : 'Items can be confirmed in any order.';
  return (
    <Section title="Order" note={note}>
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
    rule: ruleTitle(list),
  }));
  const [startedBlank] = useState(useList(listId, (list) => list.items.length === 0));

  if (!status) return <MissingChecklist />;
  if (status.isLocked) return <LockedChecklist listId={listId} />;
  return (
    <Page
      title="Edit checklist"
      subtitle={status.rule}
      action={<PillButton inBar label="Done" onPress={navigation.goBack} />}
      footer={
        <>
          <UndoLine listId={listId} />
          <ItemComposer listId={listId} autoFocus={startedBlank} />
        </>
      }
      askOnLeave={() => askBeforeDropping(listId)}
      onLeave={() => apply(closeEditor, { listId })}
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

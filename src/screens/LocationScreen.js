import { useState } from 'react';
import { locationNotice, notificationNotice } from '../checklists/notices';
import Banner from '../components/Banner';
import Dialog from '../components/Dialog';
import AlertSettings from '../components/location/AlertSettings';
import AlertSound from '../components/location/AlertSound';
import PlaceChooser from '../components/location/PlaceChooser';
import MessageDialog from '../components/MessageDialog';
import MissingChecklist from '../components/MissingChecklist';
import Page from '../components/Page';
import PillButton from '../components/PillButton';
import ScrollArea from '../components/ScrollArea';
import useFenceDraft from '../hooks/useFenceDraft';
import useFenceSaving from '../hooks/useFenceSaving';
import useProGate from '../hooks/useProGate';
import { useList, useStore } from '../hooks/useStore';
import { useSaveOnLeave } from '../hooks/useUnsavedText';
import { askToNotify, canNotify } from '../services/notifications';
import { systemSettingsLink } from '../services/systemSettings';

function AskBeforeLeaving({ isSafe }) {
  useSaveOnLeave(isSafe);
  return null;
}

function Picker({ listId, saved }) {
  const draft = useFenceDraft(saved);
  const notices = useStore((state) => (saved ? [locationNotice(state), notificationNotice(state)] : []));
  const { save, remove, close, isFinished, shortfall, question, dialog } = useFenceSaving(listId);
  const [test, setTest] = useState(null);

  async function startTest() {
    await askToNotify();
    setTest({ warning: notificationNotice({ access: { canNotify: await canNotify() } })?.text });
  }

  return (
    <>
      <Page title="Location" footer={<PillButton label="Save" onPress={() => save(draft)} />}>
        <AskBeforeLeaving isSafe={() => isFinished.current || !draft.isChanged} />
        <ScrollArea>
          {!shortfall &&
            notices.map((notice, index) => (
              <Banner key={index} text={notice?.text} action={systemSettingsLink} />
            ))}
          <PlaceChooser draft={draft} />
          <AlertSettings settings={draft.settings} onChange={draft.change} onTest={startTest} />
          {saved && <PillButton look="soft" icon="trash-2" label="Remove location" onPress={remove} />}
        </ScrollArea>
      </Page>
      <MessageDialog {...dialog} />
      {question && <Dialog {...question} />}
      {shortfall && (
        <Dialog
          title="Saved, but the alert is off"
          message={shortfall}
          closeLabel="OK"
          action={systemSettingsLink}
          onClose={close}
        />
      )}
      {test && (
        <Dialog
          title="Test alert"
          message="This is how your alert sounds. A real one names the items still open."
          closeLabel="Stop"
          onClose={() => setTest(null)}
        >
          <Banner text={test.warning} />
          <AlertSound {...draft.settings} />
        </Dialog>
      )}
    </>
  );
}

export default function LocationScreen({ route }) {
  const { listId } = route.params;
  const isPro = useStore((state) => state.isPro);
  const list = useList(listId, ({ geo }) => ({ geo }));
  useProGate(isPro);
  if (!isPro) return null;
  return list ? <Picker listId={listId} saved={list.geo} /> : <MissingChecklist />;
}

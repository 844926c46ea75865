import { useState } from 'react';
import { noteAccess, removeFence, saveFence } from '../checklists/fences';
import { locationNotice, notificationNotice } from '../checklists/notices';
import { findList } from '../checklists/state';
import AlertCard from '../components/AlertCard';
import AlertSettings from '../components/AlertSettings';
import Banner from '../components/Banner';
import Dialog from '../components/Dialog';
import MessageDialog from '../components/MessageDialog';
import MissingChecklist from '../components/MissingChecklist';
import Page from '../components/Page';
import PillButton from '../components/PillButton';
import PlaceChooser from '../components/PlaceChooser';
import ScrollArea from '../components/ScrollArea';
import { useAccessBanners } from '../hooks/useBanners';
import useFenceDraft from '../hooks/useFenceDraft';
import useProGate from '../hooks/useProGate';
import useRules from '../hooks/useRules';
import { useList, useStore } from '../hooks/useStore';
import { askForAccess } from '../services/access';
import { askToNotify, canNotify } from '../services/notifications';
import { apply, getState } from '../services/store';
import { systemSettingsLink } from '../services/systemSettings';

const TEST_MESSAGES = [
  { title: 'This is how your alert sounds', body: 'A real one names the items still open.' },
];

function Picker({ listId, saved, navigation }) {
  const draft = useFenceDraft(saved);
  const banners = useAccessBanners(() => saved);
  const { attempt, tell, dialog } = useRules();
  const [test, setTest] = useState(null);
  const [shortfall, setShortfall] = useState(null);
  // Permission prompts take a while, and the user may have left by then.
  const close = () => navigation.isFocused() && navigation.goBack();

  async function saveDraft() {
    if (!draft.place) return tell('Choose a place first: search for it, or use your current position.');
    apply(noteAccess, await askForAccess());
    if (!attempt(saveFence, { listId, ...draft.place, ...draft.settings })) return;
    const state = getState();
    if (findList(state, listId)?.geo.armed && state.access.servicesOn) close();
    else setShortfall(locationNotice(state));
  }

  async function startTest() {
    await askToNotify();
    setTest({ warning: notificationNotice({ access: { canNotify: await canNotify() } }) });
  }

  return (
    <>
      <Page title="Location" footer={<PillButton once label="Save" onPress={saveDraft} />}>
        <ScrollArea>
          {!shortfall && banners.map((banner, index) => <Banner key={index} {...banner} />)}
          <PlaceChooser draft={draft} />
          <AlertSettings settings={draft.settings} onChange={draft.change} onTest={startTest} />
          {saved && (
            <PillButton
              once
              look="soft"
              icon="trash-2"
              label="Remove location"
              onPress={() => attempt(removeFence, { listId }) && close()}
            />
          )}
        </ScrollArea>
      </Page>
      <MessageDialog {...dialog} />
      {shortfall && (
        <Dialog
          title="Saved, but the alert is off"
          message={shortfall}
          closeLabel="OK"
          action={systemSettingsLink}
          onClose={() => {
            setShortfall(null);
            close();
          }}
        />
      )}
      {test && (
        <AlertCard
          title="Test alert"
          messages={TEST_MESSAGES}
          {...draft.settings}
          warning={test.warning}
          onStop={() => setTest(null)}
        />
      )}
    </>
  );
}

export default function LocationScreen({ route, navigation }) {
  const { listId } = route.params;
  const isPro = useStore((state) => state.isPro);
  const list = useList(listId, ({ geo }) => ({ geo }));
  useProGate(isPro);
  if (!isPro) return null;
  return list ? <Picker listId={listId} saved={list.geo} navigation={navigation} /> : <MissingChecklist />;
}

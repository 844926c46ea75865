import { useState } from 'react';
import templates from '../assets/templates.json';
import { canCreate } from '../checklists/library';
import TemplateCard from '../components/library/TemplateCard';
import MessageDialog from '../components/MessageDialog';
import Page from '../components/Page';
import PillButton from '../components/PillButton';
import ScrollArea from '../components/ScrollArea';
import useCreateList from '../hooks/useCreateList';
import useProGate from '../hooks/useProGate';
import { getState } from '../services/store';

export default function TemplatesScreen() {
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
          <TemplateCard key={template.id} template={template} onPress={() => create(template.id)} />
        ))}
      </ScrollArea>
      <MessageDialog {...dialog} />
    </Page>
  );
}

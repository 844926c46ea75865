import { clearedRound } from '../checklists/answers';
import EmptyState from '../components/EmptyState';
import RoundCard from '../components/home/RoundCard';
import MissingChecklist from '../components/MissingChecklist';
import Page from '../components/Page';
import ScrollArea from '../components/ScrollArea';
import { useList, useStore } from '../hooks/useStore';

export default function RoundScreen({ route }) {
  const list = useList(route.params.listId, (found) => found);
  const now = useStore((state) => state.now);
  if (!list) return <MissingChecklist />;
  return (
    <Page title={list.name}>
      {list.lastRound ? (
        <ScrollArea>
          <RoundCard {...clearedRound(list, now)} now={now} />
        </ScrollArea>
      ) : (
        <EmptyState
          icon="clock"
          title="No last round yet"
          text="A reset keeps the ticks that it clears here."
        />
      )}
    </Page>
  );
}

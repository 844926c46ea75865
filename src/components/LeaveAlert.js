import { dismissLeaving } from '../checklists/fences';
import { showList } from '../checklists/library';
import { leavingMessage } from '../checklists/notices';
import { findList } from '../checklists/state';
import { useStore } from '../hooks/useStore';
import { apply } from '../services/store';
import AlertCard from './AlertCard';

export default function LeaveAlert() {
  const lists = useStore((state) => state.leavingIds.map((id) => findList(state, id)));
  if (!lists.length) return null;
  const { id, geo } = lists.at(-1);

  function stop() {
    apply(dismissLeaving, { listIds: lists.map((list) => list.id) });
    apply(showList, { listId: id });
  }

  return (
    <AlertCard
      key={id}
      testID="leave-alert"
      title="Before you go"
      messages={lists.map(leavingMessage)}
      alertStyle={geo.alertStyle}
      volume={geo.volume}
      onStop={stop}
    />
  );
}

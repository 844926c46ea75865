import { useNavigation } from '@react-navigation/native';
import { useList } from '../../hooks/useStore';
import { capitalised } from '../../utils/wording';
import AppText from '../AppText';
import PillButton from '../PillButton';
import Section from '../Section';

function noteFor({ geo, isActive }, { isPro }) {
  if (!geo) return 'Get an alert if you leave a place with items still open.';
  if (!isPro) return 'This place is saved, but its alert is off without Pro.';
  if (!isActive) return 'This alert is idle, because the checklist isn’t active.';
  return geo.armed
    ? 'You get an alert if you leave with items still open.'
    : 'This alert is off until you allow precise location.';
}

export default function LocationEntry({ listId }) {
  const navigation = useNavigation();
  const [geo, note, isPro] = useList(listId, (list, state) => [list.geo, noteFor(list, state), state.isPro]);
  return (
    <Section title="Location" isLocked={!isPro} note={note}>
      {geo && <AppText>{`${geo.label} · ${geo.radiusM} m · ${capitalised(geo.alertStyle)}`}</AppText>}
      <PillButton
        look="soft"
        icon="map-pin"
        label={geo ? 'Change location' : 'Set location'}
        onPress={() => (isPro ? navigation.navigate('Location', { listId }) : navigation.navigate('Paywall'))}
      />
    </Section>
  );
}

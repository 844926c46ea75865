import { coordinatesText } from '../../checklists/geography';
import useOffline from '../../hooks/useOffline';
import AppText from '../AppText';
import Banner from '../Banner';
import Caption from '../Caption';
import PillButton from '../PillButton';
import ProblemText from '../ProblemText';
import Section from '../Section';
import TextField from '../TextField';
import PlaceMap, { hasMap } from './PlaceMap';
import PlaceSearchField from './PlaceSearchField';

const NO_MAP = 'There is no map in this build. Use your current position, or type the coordinates.';
const FIX_PROBLEMS = {
  failed:
    'Your position isn’t available. Check that location is on and allowed, or choose the place another way.',
  vague:
    'Your position is only approximate. Leaving alerts need precise location: allow it for this app, or choose the place another way.',
};

export default function PlaceChooser({ draft }) {
  const { place, typed, problem, settings, locating, choosePlace, typePlace, locate } = draft;
  const isOffline = useOffline();

  return (
    <Section title="Place" note={hasMap ? 'Tap the map or drag the pin to move it.' : NO_MAP}>
      <Caption text="Search" />
      <PlaceSearchField isOffline={isOffline} onPlace={choosePlace} />
      {hasMap ? (
        <>
          <Banner
            text={isOffline && 'You’re offline, so the map may be blank. Your current position still works.'}
          />
          <PlaceMap place={place} radiusM={settings.radiusM} onPlace={choosePlace} />
        </>
      ) : (
        <>
          <Caption text="Coordinates" />
          <TextField
            label="Coordinates"
            placeholder="Latitude, longitude"
            keyboardType="numbers-and-punctuation"
            autoCorrect={false}
            value={typed ?? (place ? coordinatesText(place) : '')}
            problem={problem}
            onChangeText={typePlace}
          />
        </>
      )}
      <AppText aria-live="polite" bold>
        {place ? `Pin: ${place.label}` : 'No place chosen yet'}
      </AppText>
      <PillButton
        look="soft"
        icon="crosshair"
        label={locating === 'busy' ? 'Finding you…' : 'Use current position'}
        onPress={locate}
      />
      <ProblemText text={FIX_PROBLEMS[locating]} />
    </Section>
  );
}

import { useState } from 'react';
import { coordinatesText } from '../../checklists/geography';
import usePlaceSearch from '../../hooks/usePlaceSearch';
import { PlaceSearch } from '../../services/places';
import AppText from '../AppText';
import TextField from '../TextField';
import Touchable from '../Touchable';

function noteOn(answer, isOffline) {
  if (!PlaceSearch.exists && !isOffline) return 'Search isn’t available in a browser.';
  if (isOffline || answer?.isAvailable === false) return 'Search unavailable offline';
  return answer?.places.length === 0 ? 'No place found. Try a fuller address.' : null;
}

export default function PlaceSearchField({ isOffline, onPlace }) {
  const [text, setText] = useState('');
  const answer = usePlaceSearch(text, isOffline);
  const note = noteOn(answer, isOffline);

  function pick(place) {
    setText('');
    onPlace(place);
  }

  return (
    <>
      <TextField
        label="Search for a place"
        placeholder="Address or place name"
        returnKeyType="search"
        autoCorrect={false}
        value={text}
        onChangeText={setText}
      />
      {note && (
        <AppText aria-live="polite" size={14} tone="muted">
          {note}
        </AppText>
      )}
      {answer?.places.map((place, index) => (
        <Touchable key={index} onPress={() => pick(place)}>
          <AppText bold tone="primary">
            {place.label}
          </AppText>
          <AppText size={12} tone="muted">
            {coordinatesText(place)}
          </AppText>
        </Touchable>
      ))}
    </>
  );
}

import { useState } from 'react';
import { coordinatesText } from '../checklists/geography';
import usePlaceSearch from '../hooks/usePlaceSearch';
import AppText from './AppText';
import TextField from './TextField';
import Touchable from './Touchable';

export default function PlaceSearchField({ isOffline, onPlace }) {
  const [text, setText] = useState('');
  const answer = usePlaceSearch(text, isOffline);
  const isUnavailable = isOffline || answer?.isAvailable === false;
  const hasNoMatch = !isUnavailable && answer?.places.length === 0;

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
      {(isUnavailable || hasNoMatch) && (
        <AppText aria-live="polite" size={14} tone="muted">
          {isUnavailable ? 'Search unavailable offline' : 'No place found. Try a fuller address.'}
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

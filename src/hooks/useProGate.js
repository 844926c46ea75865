import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Swaps the screen for the paywall unless it is allowed, however it was reached. */
export default function useProGate(isAllowed) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isAllowed && isFocused) navigation.replace('Paywall');
  }, [isAllowed, isFocused, navigation]);
}

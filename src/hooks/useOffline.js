import { useEffect, useState } from 'react';
import { onOfflineChange } from '../services/network';

export default function useOffline() {
  const [isOffline, setOffline] = useState(false);
  useEffect(() => onOfflineChange(setOffline), []);
  return isOffline;
}

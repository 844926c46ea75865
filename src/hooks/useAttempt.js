import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { apply } from '../services/store';

/**
 * `attempt` applies a rule and tells whether it went through. A refusal that Pro would lift opens the paywall;
 * any other goes to `dialog`, the props of a MessageDialog.
 */
export default function useAttempt() {
  const navigation = useNavigation();
  const [message, setMessage] = useState(null);
  const attempt = useCallback(
    (rule, input) => {
      const refusal = apply(rule, input);
      if (refusal?.needsPro) navigation.navigate('Paywall');
      else if (refusal) setMessage(refusal.message);
      return !refusal;
    },
    [navigation],
  );
  return { attempt, tell: setMessage, dialog: { message, onClose: () => setMessage(null) } };
}

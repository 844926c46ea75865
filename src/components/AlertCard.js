import { useEffect, useRef } from 'react';
import { Keyboard, View } from 'react-native';
import useAlertSound from '../hooks/useAlertSound';
import useAnnouncement from '../hooks/useAnnouncement';
import AppText from './AppText';
import Banner from './Banner';
import DialogCard from './DialogCard';

/** An alert with its sound, until Stop. Not a Modal, as iOS won't show one over another. */
export default function AlertCard({ title, messages, alertStyle, volume, warning, onStop, testID }) {
  const stop = useRef(null);
  useAlertSound(alertStyle, volume);
  useAnnouncement(messages.map((message) => `${message.title}. ${message.body}`).join(' '), true);
  useEffect(() => {
    Keyboard.dismiss();
    stop.current?.focus?.();
  }, []);
  return (
    <DialogCard
      testID={testID}
      role="alertdialog"
      aria-label={title}

      title={title}
      buttons={[{ label: 'Stop', onPress: onStop, ref: stop }]}
    >
      {messages.map((message, index) => (
        <View key={index}>
          <AppText bold centered>
            {message.title}
          </AppText>
          <AppText centered>{message.body}</AppText>
        </View>
      ))}
      <Banner text={warning} />
    </DialogCard>
  );
}

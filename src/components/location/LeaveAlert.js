import { useEffect, useRef } from 'react';
import { BackHandler, Keyboard, Platform, StyleSheet, View } from 'react-native';
import { alertLines, dismissAlerts, leftOpenCount, listsToAlert, mostUrgent } from '../../checklists/alerts';
import useAnnouncement from '../../hooks/useAnnouncement';
import { useStore } from '../../hooks/useStore';
import { takeFocus } from '../../services/focus';
import { apply } from '../../services/store';
import AppText from '../AppText';
import DialogCard from '../DialogCard';
import AlertSound from './AlertSound';

const dismiss = () => apply(dismissAlerts);

function useBackButton() {
  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      dismiss();
      return true;
    });
    return () => subscription.remove();
  }, []);
}

/** Not a Modal, as iOS won't show one while another is up or closing. `onShow` gets a checklist's id. */
export default function LeaveAlert({ onShow }) {
  const lists = useStore(listsToAlert);
  const title = `You left with ${leftOpenCount(lists)} open`;
  const showButton = useRef(null);
  useAnnouncement([title, ...lists.flatMap(alertLines)].join('. '), true);
  useBackButton();
  useEffect(() => {
    Keyboard.dismiss();
    takeFocus(showButton.current);
  }, []);
  if (!lists.length) return null;
  const { id, geo } = mostUrgent(lists);

  function show() {
    dismiss();
    onShow(id);
  }

  return (
    <DialogCard
      testID="leave-alert"
      role="alertdialog"
      aria-label={title}
      title={title}
      buttons={[
        { label: 'Dismiss', look: 'soft', onPress: dismiss },
        { label: 'Show them', onPress: show, ref: showButton },
      ]}
    >
      {lists.map((list) => (
        <View key={list.id} style={styles.list}>
          <AppText size={14} tone="muted">
            {list.name}
          </AppText>
          {alertLines(list).map((line, index) => (
            <AppText key={index} bold>
              {line}
            </AppText>
          ))}
        </View>
      ))}
      <AlertSound alertStyle={geo.alertStyle} volume={geo.volume} />
    </DialogCard>
  );
}

const styles = StyleSheet.create({ list: { gap: 6 } });

import { Modal } from 'react-native';
import { useIsCovered } from '../hooks/useIsCovered';
import DialogCard from './DialogCard';
import TapShield from './TapShield';

const ORIENTATIONS = ['portrait', 'landscape'];

/** Shows while mounted. `action` is a button to offer beside the one that closes it. */
export default function Dialog({ title, message, closeLabel = 'Cancel', onClose, action, children }) {
  // Nothing can be drawn over a Modal, so it steps aside.
  if (useIsCovered()) return null;
  const close = { label: closeLabel, look: action ? 'soft' : 'filled', onPress: onClose };
  return (
    <Modal
      transparent
      statusBarTranslucent
      animationType="fade"
      supportedOrientations={ORIENTATIONS}
      aria-label={title ?? message}
      onRequestClose={onClose}
    >
      <DialogCard title={title} message={message} buttons={[close, action]}>
        {children}
      </DialogCard>
      <TapShield />
    </Modal>
  );
}

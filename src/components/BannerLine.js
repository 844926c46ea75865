import { useState } from 'react';
import { StyleSheet } from 'react-native';
import useAnnouncement from '../hooks/useAnnouncement';
import { useStyles } from '../hooks/useTheme';
import AppText from './AppText';
import Dialog from './Dialog';
import Icon from './Icon';
import IconButton from './IconButton';
import Row from './Row';
import Touchable from './Touchable';

/** A standing notice on one line. A tap tells it in full. It ends in its dismissal, or else in its `action`. */
export default function BannerLine({ line, text, action, onDismiss }) {
  const styles = useStyles(sheet);
  const [isOpen, setOpen] = useState(false);
  useAnnouncement(line, true);

  function act() {
    setOpen(false);
    action.onPress();
  }

  return (
    <Row style={styles.banner}>
      <Touchable aria-label={line} onPress={() => setOpen(true)} style={styles.words}>
        <Icon name="info" tone="text" size={16} />
        <AppText role="alert" aria-live="polite" size={14} inBar>
          {line}
        </AppText>
      </Touchable>
      {onDismiss && <IconButton icon="x" tone="text" label={`Dismiss: ${line}`} onPress={onDismiss} />}
      {!onDismiss && action && (
        <Touchable onPress={act} style={styles.action}>
          <AppText size={14} bold inBar style={styles.link}>
            {action.label}
          </AppText>
        </Touchable>
      )}
      {isOpen && (
        <Dialog
          title={line}
          message={text}
          closeLabel="OK"
          onClose={() => setOpen(false)}
          action={action && { ...action, onPress: act }}
        />
      )}
    </Row>
  );
}

const sheet = (colors) =>
  StyleSheet.create({
    banner: { gap: 0, borderRadius: 12, backgroundColor: colors.warningSoft },
    words: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'flex-start',
      gap: 6,
      paddingLeft: 10,
    },
    action: { paddingHorizontal: 10 },
    link: { textDecorationLine: 'underline' },
  });

import { useNavigation } from '@react-navigation/native';
import { KeyboardAvoidingView, Platform, StyleSheet, View } from 'react-native';
import { useAppBanners } from '../hooks/useBanners';
import useIsKeyboardOpen from '../hooks/useIsKeyboardOpen';
import { UnsavedTextContext, useUnsavedText } from '../hooks/useUnsavedText';
import { column } from '../utils/theme';
import AppText from './AppText';
import BannerTray from './BannerTray';
import Dialog from './Dialog';
import HeaderBand from './HeaderBand';
import IconButton from './IconButton';
import Row from './Row';
import SafePage from './SafePage';

/** The frame of every screen but Home. `footer` stays above the keyboard. */
export default function Page({ title, subtitle, action, footer, askOnLeave, onLeave, children }) {
  const navigation = useNavigation();
  const unsaved = useUnsavedText({ askOnLeave, onLeave });
  // On Android the view would stay short by the system bars once the keyboard has closed.
  const avoidsKeyboard = useIsKeyboardOpen() || Platform.OS !== 'android';
  return (
    <KeyboardAvoidingView testID="page" enabled={avoidsKeyboard} behavior="padding" style={styles.fill}>
      <SafePage>
        <HeaderBand>
          <Row style={styles.heading}>
            <IconButton icon="arrow-left" label="Back" onPress={navigation.goBack} />
            <View style={styles.fill}>
              <AppText role="heading" size={22} bold inBar tone="primary" numberOfLines={1}>
                {title}
              </AppText>
              {subtitle && (
                <AppText size={12} inBar tone="muted">
                  {subtitle}
                </AppText>
              )}
            </View>
            {action}
          </Row>
        </HeaderBand>
        <UnsavedTextContext value={unsaved.fields}>
          {children}
          <BannerTray banners={useAppBanners()} />
          {footer && <View style={styles.footer}>{footer}</View>}
        </UnsavedTextContext>
      </SafePage>
      {unsaved.question && (
        <Dialog
          title={unsaved.question.title}
          message={unsaved.question.message}
          closeLabel="Keep editing"
          onClose={unsaved.stay}
          action={{ label: unsaved.question.label, look: 'destructive', onPress: unsaved.leave }}
        />
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  heading: { gap: 4 },
  footer: { ...column, gap: 8, paddingHorizontal: 12, paddingVertical: 8 },
});

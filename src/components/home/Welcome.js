import { useRef, useState } from 'react';
import { Image, ScrollView, StyleSheet, View } from 'react-native';
import { trialDaysLeft } from '../../checklists/entitlement';
import { useIsShortScreen } from '../../hooks/useShortScreen';
import { useStore } from '../../hooks/useStore';
import { column } from '../../utils/theme';
import { countOf } from '../../utils/wording';
import AppText from '../AppText';
import FeatureLine from '../FeatureLine';
import PillButton from '../PillButton';
import Section from '../Section';
import StartButtons from './StartButtons';

const POINTS = [
  { icon: 'check-circle', title: 'Tap to confirm', text: 'The item keeps the time you confirmed it.' },
  { icon: 'rotate-ccw', title: 'Double-tap to unconfirm', text: 'A stray tap never takes a tick away.' },
  { icon: 'chevrons-left', title: 'Swipe to move on', text: 'Or run through everything in List view.' },
  {
    icon: 'refresh-cw',
    title: 'Lists reset themselves',
    text: 'So yesterday’s tick never passes for today’s.',
  },
  { icon: 'map-pin', title: 'A warning as you leave', text: 'Set a place, and hear of items left open.' },
];
const END_MARGIN = 24;

export default function Welcome() {
  const days = useStore(trialDaysLeft);
  const isShort = useIsShortScreen();
  const page = useRef(null);
  const [{ height, content, hasScrolled }, setExtent] = useState({});
  const note = (fields) => setExtent((extent) => ({ ...extent, ...fields }));
  return (
    <>
      <View style={styles.fill}>
        <ScrollView
          ref={page}
          contentContainerStyle={styles.content}
          onLayout={(event) => note({ height: event.nativeEvent.layout.height })}
          onContentSizeChange={(_, full) => note({ content: full })}
          onScroll={() => hasScrolled || note({ hasScrolled: true })}
          scrollEventThrottle={100}
        >
          <View style={styles.intro}>
            {!isShort && (
              <Image aria-hidden source={require('../../assets/icons/app.png')} style={styles.icon} />
            )}
            <AppText role="heading" aria-level={2} size={24} bold centered>
              Did I lock the door?
            </AppText>
            <AppText centered tone="muted">
              Confirm each thing as you do it. Later, look back and see when you did.
            </AppText>
          </View>
          <Section>
            {POINTS.map((point) => (
              <FeatureLine key={point.title} {...point} />
            ))}
          </Section>
        </ScrollView>
        {content - height > END_MARGIN && !hasScrolled && (
          <PillButton
            inBar
            look="soft"
            icon="arrow-down"
            label="More below"
            onPress={() => page.current.scrollToEnd()}
            style={styles.more}
          />
        )}
      </View>
      <View style={styles.footer}>
        <AppText size={14} centered inBar>
          {`Free trial: ${countOf(days, 'day')} left, with every feature and no payment details. One checklist stays free.`}
        </AppText>
        <StartButtons />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { ...column, flexGrow: 1, gap: 8, padding: 12 },
  intro: { flexGrow: 1, justifyContent: 'center', gap: 6, paddingHorizontal: 8 },
  icon: { width: 64, height: 64, borderRadius: 18, alignSelf: 'center' },
  more: { position: 'absolute', bottom: 4, alignSelf: 'center' },
  footer: { ...column, gap: 8, paddingHorizontal: 12, paddingVertical: 8 },
});

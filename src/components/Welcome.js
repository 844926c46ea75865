import { Image, StyleSheet, View } from 'react-native';
import { trialDaysLeft } from '../checklists/entitlement';
import { useStore } from '../hooks/useStore';
import { column } from '../utils/theme';
import { countOf } from '../utils/wording';
import AppText from './AppText';
import Point from './Point';
import ScrollArea from './ScrollArea';
import Section from './Section';
import StartButtons from './StartButtons';

export default function Welcome() {
  const days = useStore(trialDaysLeft);
  return (
    <>
      <ScrollArea>
        <View style={styles.intro}>
          <Image aria-hidden source={require('../assets/icons/app.png')} style={styles.icon} />
          <AppText role="heading" aria-level={2} size={24} bold centered>
            Did I lock the door?
          </AppText>
          <AppText centered tone="muted">
            Confirm each thing as you do it. Later, look back and see when you did.
          </AppText>
        </View>
        <Section>
          <Point
            icon="check-circle"
            title="Tap to confirm"
            text="The item keeps the time you confirmed it."
          />
          <Point
            icon="rotate-ccw"
            title="Double-tap to unconfirm"
            text="A stray tap never takes a tick away."
          />
          <Point
            icon="chevrons-left"
            title="Swipe to move on"
            text="Or run through everything in List view."
          />
        </Section>
        <Section>
          <Point
            icon="gift"
            title={`Free trial: ${countOf(days, 'day')} left`}
            text="Every feature, with no account or payment details. One checklist stays free."
          />
        </Section>
      </ScrollArea>
      <View style={styles.buttons}>
        <StartButtons />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  icon: { width: 72, height: 72, borderRadius: 18, alignSelf: 'center' },
  buttons: { ...column, gap: 8, paddingHorizontal: 12, paddingVertical: 8 },
  intro: { flexGrow: 1, justifyContent: 'center', gap: 8, padding: 8 },
});

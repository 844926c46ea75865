import { useNavigation } from '@react-navigation/native';
import { hasPurchased, trialDaysLeft } from '../../checklists/entitlement';
import usePurchase from '../../hooks/usePurchase';
import { useStore } from '../../hooks/useStore';
import { countOf } from '../../utils/wording';
import AppText from '../AppText';
import PillButton from '../PillButton';
import Section from '../Section';
import PurchaseProgress from './PurchaseProgress';

function statusOf(state) {
  if (hasPurchased(state)) return 'Pro is unlocked for good.';
  return state.isPro
    ? `Free trial: ${countOf(trialDaysLeft(state), 'day')} left`
    : 'Free plan. The trial has ended.';
}

export default function ProStatus() {
  const navigation = useNavigation();
  const [status, isOwned] = useStore((state) => [statusOf(state), hasPurchased(state)]);
  const { ask, isBusy, problem, isUnlocked } = usePurchase();
  return (
    <Section title="Pro" note={isUnlocked ? 'Your purchase was restored.' : undefined}>
      <AppText aria-live="polite">{status}</AppText>
      {!isOwned && <PillButton label="Get Pro" onPress={() => navigation.navigate('Paywall')} />}
      <PillButton look="soft" label="Restore purchase" disabled={isBusy} onPress={() => ask('restore')} />
      <PurchaseProgress isBusy={isBusy} problem={problem} />
    </Section>
  );
}

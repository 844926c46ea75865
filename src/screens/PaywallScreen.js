import { useEffect, useState } from 'react';
import { hasPurchased } from '../checklists/entitlement';
import AppText from '../components/AppText';
import Banner from '../components/Banner';
import FeatureLine from '../components/FeatureLine';
import Page from '../components/Page';
import PillButton from '../components/PillButton';
import ScrollArea from '../components/ScrollArea';
import Section from '../components/Section';
import PurchaseProgress from '../components/settings/PurchaseProgress';
import usePurchase from '../hooks/usePurchase';
import { useStore } from '../hooks/useStore';
import { Billing } from '../services/billing';
import { fetchPrice } from '../services/purchase';

const FEATURES = [
  { icon: 'layers', title: 'Unlimited checklists', text: 'With up to five on Home, in tabs.' },
  { icon: 'map-pin', title: 'Leaving alerts', text: 'A warning if you walk away with items open.' },
  { icon: 'droplet', title: 'Your own look', text: 'App name, colour themes and button styles.' },
  { icon: 'sliders', title: 'Your own confirm', text: 'Sounds, haptics, animations and their order.' },
];

function priceLine(price) {
  if (price === undefined) return 'Asking the store for the price…';
  return price
    ? `${price}, once. No subscription and no ads.`
    : 'The store can’t be reached for the price just now.';
}

export default function PaywallScreen({ navigation }) {
  const isOwned = useStore(hasPurchased);
  const { ask, isBusy, problem } = usePurchase();
  const [price, setPrice] = useState();

  useEffect(() => {
    fetchPrice().then(setPrice);
  }, []);
  useEffect(() => {
    if (isOwned) navigation.goBack();
  }, [isOwned, navigation]);

  const buttons = (
    <>
      <PurchaseProgress isBusy={isBusy} problem={problem} />
      <PillButton label="Buy Pro" disabled={isBusy} onPress={() => ask('buy')} />
      <PillButton look="soft" label="Restore purchase" disabled={isBusy} onPress={() => ask('restore')} />
    </>
  );
  return (
    <Page title="Unlock Pro" footer={buttons}>
      <ScrollArea>
        <Banner text={Billing.disclaimer} />
        <Section>
          <AppText size={18} bold tone="primary">
            {priceLine(price)}
          </AppText>
          {FEATURES.map((feature) => (
            <FeatureLine key={feature.title} {...feature} />
          ))}
        </Section>
      </ScrollArea>
    </Page>
  );
}

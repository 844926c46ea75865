import { useNavigation } from '@react-navigation/native';
import { acknowledgeTrialEnd } from '../checklists/entitlement';
import { acknowledgeDamage } from '../checklists/loading';
import * as notices from '../checklists/notices';
import { shownList } from '../checklists/tabs';
import { apply } from '../services/store';
import { systemSettingsLink } from '../services/systemSettings';
import { useStore } from './useStore';

const dismissing = (rule) => ({ label: 'OK', onPress: () => apply(rule) });

export function useStorageBanners() {
  const [unsaved, unread, damage] = useStore((state) => [
    notices.unsavedNotice(state),
    notices.unreadNotice(state),
    notices.damageNotice(state),
  ]);
  return [{ text: unsaved }, { text: unread }, { text: damage, action: dismissing(acknowledgeDamage) }];
}

/** What stands in the way of leaving alerts, where `isRelevant(state)`. */
export function useAccessBanners(isRelevant) {
  const texts = useStore((state) =>
    state.isPro && isRelevant(state)
      ? [notices.locationNotice(state), notices.notificationNotice(state)]
      : [],
  );
  return texts.map((text) => ({ text, action: systemSettingsLink }));
}

export function useHomeBanners() {
  const navigation = useNavigation();
  const [ending, ended] = useStore((state) => [
    notices.trialEndingNotice(state),
    notices.trialEndedNotice(state),
  ]);
  return [
    ...useStorageBanners(),
    { text: ended, action: dismissing(acknowledgeTrialEnd) },
    ...useAccessBanners((state) => shownList(state)?.geo),
    { text: ending, action: { label: 'See Pro', onPress: () => navigation.navigate('Paywall') } },
  ];
}

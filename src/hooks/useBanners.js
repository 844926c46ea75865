import { useNavigation } from '@react-navigation/native';
import { acknowledgeTrialEnd, acknowledgeUnlock } from '../checklists/entitlement';
import { acknowledgeDamage } from '../checklists/loading';
import {
  damageNotice,
  dismissNotice,
  isDismissed,
  locationNotice,
  notificationNotice,
  trialEndedNotice,
  trialEndingNotice,
  unlockedNotice,
  unreadNotice,
  unsavedNotice,
} from '../checklists/notices';
import { apply } from '../services/store';
import { systemSettingsLink } from '../services/systemSettings';
import { useStore } from './useStore';

/** The props of a banner, or null. `dismissal` is the rule that dismisses a notice with no id of its own. */
function useBanner(noticeOf, { action, dismissal } = {}) {
  const notice = useStore((state) => {
    const found = noticeOf(state);
    return found && !isDismissed(state, found) ? found : null;
  });
  const rule = notice?.id ? dismissNotice : dismissal;
  return notice && { ...notice, action, onDismiss: rule && (() => apply(rule, notice)) };
}

const whereWatched = (noticeOf) => (state) =>
  state.isPro && state.checklists.some((list) => list.isActive && list.geo) ? noticeOf(state) : null;

/** What every screen tells, most pressing first. */
export function useAppBanners() {
  return [
    useBanner(unsavedNotice),
    useBanner(unreadNotice),
    useBanner(damageNotice, { dismissal: acknowledgeDamage }),
    useBanner(unlockedNotice, { dismissal: acknowledgeUnlock }),
  ].filter(Boolean);
}

export function useHomeBanners() {
  const navigation = useNavigation();
  const seePro = { label: 'See Pro', onPress: () => navigation.navigate('Paywall') };
  const banners = [
    ...useAppBanners(),
    useBanner(trialEndedNotice, { action: seePro, dismissal: acknowledgeTrialEnd }),
    useBanner(whereWatched(locationNotice), { action: systemSettingsLink }),
    useBanner(whereWatched(notificationNotice), { action: systemSettingsLink }),
    useBanner(trialEndingNotice, { action: seePro }),
  ];
  return banners.filter(Boolean);
}

import { clamp } from '../utils/immutable';
import { DAY, toIso } from '../utils/wallClock';
import { Refusal } from './refusal';

const TRIAL_DAYS = 7;

const trialMsLeft = ({ trialStartedAt }, now) => Date.parse(trialStartedAt) + TRIAL_DAYS * DAY - now;

/** With no entitlement known, the trial is still ahead. */
export function hasPro(entitlement, now) {
  return !entitlement || entitlement.proPurchased || trialMsLeft(entitlement, now) > 0;
}

export function trialDaysLeft({ entitlement, now }) {
  return entitlement ? clamp(Math.ceil(trialMsLeft(entitlement, now) / DAY), 0, TRIAL_DAYS) : TRIAL_DAYS;
}

export const hasPurchased = (state) => state.entitlement?.proPurchased === true;

export const newTrial = (now) => ({ trialStartedAt: toIso(now), proPurchased: false, purchaseToken: null });

export function requirePro(state) {
  if (!state.isPro) throw new Refusal('This needs Pro.', { needsPro: true });
}

export function unlockPro(state, { token }, now) {
  const entitlement = { ...(state.entitlement ?? newTrial(now)), proPurchased: true, purchaseToken: token };
  return { ...state, entitlement, hasJustUnlocked: true };
}

export const acknowledgeUnlock = (state) => ({ ...state, hasJustUnlocked: false });

export const acknowledgeTrialEnd = (state) => ({
  ...state,
  entitlement: { ...state.entitlement, trialEndSeen: true },
});
